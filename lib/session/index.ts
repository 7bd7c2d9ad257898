export type { StoreMembership, User } from './account';
export { AppProvider } from './app-provider';
export { useSession } from './context';
export type { Credentials, SessionStatus } from './session';
