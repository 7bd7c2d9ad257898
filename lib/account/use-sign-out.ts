import { confirm } from '@/lib/dialog';
import { t } from '@/lib/i18n';
import { useSession } from '@/lib/session';
import { useSyncStatus } from '@/lib/store';

/** Signs out, asking first when work is still unsent. */
export function useSignOut(): () => Promise<void> {
  const { signOut, status } = useSession();
  const { pending } = useSyncStatus();
  const warn = () =>
    confirm({
      title: t('account.signOut.pendingTitle', { count: pending }),
      message: t('account.signOut.pendingMessage'),
      confirmLabel: t('account.signOut.anyway'),
      danger: true,
    });
  return async () => {
    if (status !== 'ready' || pending === 0 || (await warn())) await signOut();
  };
}
