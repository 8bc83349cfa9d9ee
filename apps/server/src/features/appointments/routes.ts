import type {Routes} from '../../http/router';

export const appointmentRoutes: Routes = () => undefined;
