import type {Appointment, ReviewCase, WaitingPortrait} from '@badge/contract';
import type {SettingsRoute} from './routes';

export type DeskRoutes = SettingsRoute & {
  Desk: undefined;
  /** The case as it was listed: the server refuses a decision on one that has changed since. */
  Case: {reviewCase: ReviewCase};
  PortraitCase: {portrait: WaitingPortrait};
  Holder: {userId: string};
  /** With no appointment, a new one for this holder. */
  Booking: {userId: string; holder: string; appointment?: Appointment};
};
