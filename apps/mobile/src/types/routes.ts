import type {NavigatorScreenParams} from '@react-navigation/native';

/** Every role's stack has this route, which the initials circle opens. */
export type SettingsRoute = {Settings: undefined};

export type HolderTabRoutes = {
  Home: undefined;
  Documents: undefined;
  Notifications: undefined;
  Appointments: undefined;
};

export type HolderRoutes = SettingsRoute & {
  Tabs: NavigatorScreenParams<HolderTabRoutes> | undefined;
  Verification: undefined;
};
