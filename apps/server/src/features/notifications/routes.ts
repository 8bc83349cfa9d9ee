import type {Routes} from '../../http/router';

export const notificationRoutes: Routes = () => undefined;
