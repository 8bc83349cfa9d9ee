import type {Appointment} from '@badge/contract';
import type {ReactElement} from 'react';
import {AppointmentRow} from '../../components/views/AppointmentRow';
import {useDeskNavigation} from '../../hooks/useDesk';

/** Opens the appointment for as long as it can be changed. */
export function BookingRow({appointment, showHolder}: {appointment: Appointment; showHolder?: boolean}): ReactElement {
  const navigation = useDeskNavigation();
  const {userId, holder, state} = appointment;
  const open = (): void => navigation.navigate('Booking', {userId, holder, appointment});
  return <AppointmentRow appointment={appointment} showHolder={showHolder} onPress={state === 'done' || state === 'cancelled' ? undefined : open} />;
}
