import type {Routes} from '../../http/router';

export const privacyRoutes: Routes = () => undefined;
