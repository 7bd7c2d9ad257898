const KEY = 'sro:token';

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeToken(token: string | null): Promise<void> {
  if (token) localStorage.setItem(KEY, token);
  else localStorage.removeItem(KEY);
}

export function watchToken(listener: () => void): () => void {
  const onStorage = ({ key }: StorageEvent): void => {
    if (key === KEY || key === null) listener();
  };
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
