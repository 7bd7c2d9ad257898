import { router } from 'expo-router';
import { t } from '@/lib/i18n';
import type { EngineEvent } from '@/lib/sync';
import { showToast } from '@/lib/toast';
import { refusalText } from './refusal-text';

/** Says what won when the server refuses. Ops that follow in one answer mostly failed because of the first. */
export function announce(event: EngineEvent): void {
  if (event.type !== 'refused' && event.type !== 'lost') return;
  const refusal = event.records[0]?.refusal;
  showToast({
    text: refusal ? refusalText(refusal) : t('sync.restored'),
    tone: 'error',
    action: { label: t('sync.review'), run: () => router.navigate('/review') },
  });
}
