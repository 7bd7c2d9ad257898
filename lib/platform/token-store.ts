import * as Keychain from 'react-native-keychain';

const service = 'session-token';

export async function readToken(): Promise<string | null> {
  const saved = await Keychain.getGenericPassword({ service });
  return saved ? saved.password : null;
}

export async function writeToken(token: string | null): Promise<void> {
  // The background task reads it while the phone is locked.
  const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (token) await Keychain.setGenericPassword('token', token, { service, accessible });
  else await Keychain.resetGenericPassword({ service });
}

/** Tells when another tab signs in or out, which a phone has none of. */
export function watchToken(_listener: () => void): () => void {
  return () => {};
}
