<<<<<<< Updated upstream
import { signInRoutes } from '../accounts/sign-in-routes';
import { reportRoutes } from '../reports/routes';
=======
import { accountRoutes } from '../accounts/routes';
>>>>>>> Stashed changes
import { storeRoutes } from '../store/routes';
import type { Route } from './route';
import { statusRoutes } from './status-routes';

/** Every route of the API. */
<<<<<<< Updated upstream
export const routes: Route[] = [...statusRoutes, ...signInRoutes, ...storeRoutes, ...reportRoutes];
=======
export const routes: Route[] = [...statusRoutes, ...accountRoutes, ...storeRoutes];
>>>>>>> Stashed changes
