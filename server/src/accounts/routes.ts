import { createStoreRoute } from './create-store';
import { inviteRoutes } from './invites';
import { meRoutes } from './me';
import { resetRoutes } from './reset-codes';
import { signInRoutes } from './sign-in-routes';

export const accountRoutes = [
  ...signInRoutes,
  ...resetRoutes,
  ...meRoutes,
  createStoreRoute,
  ...inviteRoutes,
];
