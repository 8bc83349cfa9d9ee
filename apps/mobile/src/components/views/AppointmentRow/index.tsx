import type {Appointment, AppointmentState} from '@badge/contract';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDateTime} from '../../../localization/format';
import type {Tone} from '../../../styles/theme';
import {Column} from '../../containers/Layout';
import {StatusPill} from '../../indicators/StatusPill';
import {Small} from '../../text/Text';
import {ListRow} from '../ListRow';

const TONES: Record<AppointmentState, Tone> = {
  scheduled: 'violet',
  confirmed: 'success',
  reschedule_requested: 'warning',
  done: 'muted',
  cancelled: 'danger',
};

interface AppointmentRowProps {
  appointment: Appointment;
  /** Names the holder, for a reviewer. */
  showHolder?: boolean;
  onPress?: () => unknown;
  /** Under the state, such as buttons. */
  children?: ReactNode;
}

export function AppointmentRow({appointment, showHolder = false, onPress, children}: AppointmentRowProps): ReactElement {
  const {t} = useTranslation();
  const {localStartsAt, holder, purpose, place, note, state} = appointment;
  return (
    <ListRow title={formatDateTime(localStartsAt)} onPress={onPress}>
      {showHolder && <Small tone="violet">{holder}</Small>}
      <Small>{purpose}</Small>
      <Column $gap={8}>
        <Small tone="muted">{place}</Small>
        <StatusPill label={t(`appointment_${state}`)} tone={TONES[state]} />
        {note ? <Small tone="muted">{note}</Small> : null}
        {children}
      </Column>
    </ListRow>
  );
}
