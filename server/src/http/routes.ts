import { accountRoutes } from '../accounts/routes';
import { chatRoutes } from '../chat/routes';
import { mediaRoutes } from '../media/routes';
import { reportRoutes } from '../reports/routes';
import { storeRoutes } from '../store/routes';
import type { Route } from './route';
import { statusRoutes } from './status-routes';

/** Every route of the API. */
export const routes: Route[] = [
  ...statusRoutes,
  ...accountRoutes,
  ...storeRoutes,
  ...reportRoutes,
  ...chatRoutes,
  ...mediaRoutes,
];
