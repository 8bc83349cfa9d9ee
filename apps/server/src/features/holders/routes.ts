import type {Routes} from '../../http/router';

export const holderRoutes: Routes = () => undefined;
