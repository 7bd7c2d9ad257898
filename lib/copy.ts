import { t } from './i18n';
import { copyText } from './platform/clipboard';
import { showToast } from './toast';

/** Puts the text on the clipboard, and says whether that worked. */
export function copyAndTell(text: string): Promise<unknown> {
  return copyText(text).then(
    () => showToast({ text: t('common.copied'), tone: 'success' }),
    () => showToast({ text: t('common.failed'), tone: 'error' }),
  );
}
