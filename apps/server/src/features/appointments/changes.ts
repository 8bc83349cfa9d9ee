/** Each of these runs within a transaction. */
import type {Appointment, appointmentApi, Received} from '@badge/contract';
import {and, eq, not} from 'drizzle-orm';
import {onlyRow} from '../../database/database';
import {appointments} from '../../database/schema';
import {notFound} from '../../errors/refusal';
import type {Caller} from '../../http/caller';
import type {MessageKey} from '../../localization/messages';
import type {Services} from '../../ports/services';
import {holdHolder} from '../holders/queries';
import {notifyHolder} from '../notifications/notify';
import {appointmentNotice, describeAppointment} from './describe';
import {visibleTo} from './list';
import {writeReminders} from './reminders';
import {askedStart, checkedStart, holderChange, reviewerChange, type AppointmentChange, type StoredAppointment} from './rules';

/** One that is already within the holder's lead time is reminded of at once. */
const announce = async (services: Services, news: MessageKey, appointment: StoredAppointment): Promise<void> => {
  await notifyHolder(services, appointment.userId, appointmentNotice(news, appointment));
  await writeReminders(services, eq(appointments.id, appointment.id));
};

/** Asking for one that the holder already has returns it, so a retry is safe. The holder's lock orders two that race. */
export const createAppointment = async (
  services: Services,
  {id: createdBy, institutionId}: Caller,
  details: Received<typeof appointmentApi.create>['body'],
): Promise<Appointment> => {
  const {userId, place, purpose} = details;
  const createdAt = services.clock.now();
  const holder = await holdHolder(services, institutionId, userId);
  const startsAt = checkedStart(askedStart(details), createdAt);
  const [twin] = await services.db
    .select()
    .from(appointments)
    .where(
      and(
        eq(appointments.userId, userId),
        eq(appointments.startsAt, startsAt),
        eq(appointments.place, place),
        eq(appointments.purpose, purpose),
        not(appointments.closed),
      ),
    );
  if (twin) return describeAppointment(twin, holder);

  const appointment = onlyRow(
    await services.db.insert(appointments).values({userId, institutionId, createdBy, createdAt, startsAt, place, purpose}).returning(),
  );
  await announce(services, 'appointment_created', appointment);
  return describeAppointment(appointment, holder);
};

export const changeAppointment = async (services: Services, caller: Caller, id: string, change: AppointmentChange): Promise<Appointment> => {
  const {db, clock} = services;
  const thisOne = eq(appointments.id, id);
  const [found] = await db
    .select({userId: appointments.userId})
    .from(appointments)
    .where(and(thisOne, visibleTo(caller)));
  if (!found) throw notFound('appointment');
  // Read again under the holder's lock, so that a confirmation cannot undo a cancellation that it raced with.
  const holder = await holdHolder(services, caller.institutionId, found.userId);
  const current = onlyRow(await db.select().from(appointments).where(thisOne));

  const {set, news} = (caller.kind === 'holder' ? holderChange : reviewerChange)(current, change, clock.now());
  const appointment = onlyRow(await db.update(appointments).set(set).where(thisOne).returning());
  if (news) await announce(services, news, appointment);
  return describeAppointment(appointment, holder);
};
