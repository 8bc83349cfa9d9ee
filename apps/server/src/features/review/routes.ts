import type {Routes} from '../../http/router';

export const reviewRoutes: Routes = () => undefined;
