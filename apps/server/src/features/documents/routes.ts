import type {Routes} from '../../http/router';

export const documentRoutes: Routes = () => undefined;
