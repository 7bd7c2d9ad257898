import { compact } from '@sro/domain';

const ADDRESS = /^(https?:\/\/)?([a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(:\d{1,5})?(?:[/?#].*)?$/;
const LOCAL_HOST = /^(localhost|(10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|.+\.local)$/;

/** The server's origin from a typed or pasted address. Without a scheme it is HTTPS, except on a private network. */
export function readServerAddress(text: string): string | null {
  const [, scheme, host, port = ''] = ADDRESS.exec(compact(text)) ?? [];
  if (!host) return null;
  return (scheme ?? (LOCAL_HOST.test(host) ? 'http://' : 'https://')) + host + port;
}
