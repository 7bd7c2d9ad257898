import { t } from './i18n';
import { storeAppOnDevice } from './platform/service-worker';
import { showToast } from './toast';

/** Keeps the web app on the device, and offers each new version once it is there. */
export function watchForUpdates(): void {
  storeAppOnDevice((reload) =>
    showToast({ text: t('common.newVersion'), action: { label: t('common.reload'), run: reload } }),
  );
}
