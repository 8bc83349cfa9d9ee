import type {SettingsRoute} from './routes';

export type OperatorRoutes = SettingsRoute & {Scanner: undefined; Shift: undefined};
