import {appointmentRoutes} from '../features/appointments/routes';
import {authRoutes} from '../features/auth/routes';
import {badgeRoutes} from '../features/badges/routes';
import {documentRoutes} from '../features/documents/routes';
import {holderRoutes} from '../features/holders/routes';
import {notificationRoutes} from '../features/notifications/routes';
import {privacyRoutes} from '../features/privacy/routes';
import {reviewRoutes} from '../features/review/routes';
import {scanRoutes} from '../features/scans/routes';
import {verificationRoutes} from '../features/verification/routes';
import type {Routes} from '../http/router';

export const FEATURE_ROUTES: Routes[] = [
  authRoutes,
  badgeRoutes,
  scanRoutes,
  documentRoutes,
  verificationRoutes,
  reviewRoutes,
  holderRoutes,
  appointmentRoutes,
  notificationRoutes,
  privacyRoutes,
];
