import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { confirm } from '@/lib/dialog';
import { t } from '@/lib/i18n';
import { captureImage } from '@/lib/platform/capture';
import { savePhoto, shareFile } from '@/lib/platform/save-share';
import { showToast } from '@/lib/toast';

type Way = 'save' | 'share';

async function explainRefusal(): Promise<void> {
  const agreed = await confirm({
    title: t('overview.refused.title'),
    message: t('overview.refused.message'),
    confirmLabel: t('overview.refused.open'),
  });
  if (agreed) await openSettings();
}

export function useImageExport(
  picture: RefObject<View | null>,
  name: string,
): { run(way: Way): void; busy: Way | null } {
  const { mutate, isPending, variables } = useMutation({
    async mutationFn(way: Way) {
      if (!picture.current) return;
      const file = { uri: await captureImage(picture.current), name, mimeType: 'image/png' };
      if (way === 'share') await shareFile(file);
      else if (await savePhoto(file)) showToast({ tone: 'success', text: t('overview.saved') });
      else await explainRefusal();
    },
    onError: () => showToast({ tone: 'error', text: t('overview.failed') }),
    gcTime: 0,
  });
  return { run: mutate, busy: isPending ? variables : null };
}
