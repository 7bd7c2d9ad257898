import Constants from 'expo-constants';

/** The address that the app was built with, until the user sets another. */
export const defaultServerUrl: string = Constants.expoConfig?.extra?.apiUrl ?? '';
