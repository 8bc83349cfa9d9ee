import type {Routes} from '../../http/router';

export const verificationRoutes: Routes = () => undefined;
