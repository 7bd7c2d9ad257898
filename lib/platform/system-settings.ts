import { openSettings } from 'expo-linking';

/** Opens this app's page in the system's Settings. A web page cannot, so there it is null. */
export const openSystemSettings: (() => Promise<void>) | null = openSettings;
