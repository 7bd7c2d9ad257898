import type { ReactNode } from 'react';
import { formatClock, type IssuedCode } from '@sro/domain';
import { StyleSheet } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { instantDateLabel } from '@/lib/i18n/dates';
import { copyText } from '@/lib/platform/clipboard';
import { useSetup } from '@/lib/settings/use-setup';
import { space } from '@/lib/theme';
import { showToast } from '@/lib/toast';

/** A one-time code, large enough to read out across a counter. */
export function IssuedCodeCard({
  issued: { code, expiresAt },
  how,
}: {
  issued: IssuedCode;
  how: string;
}): ReactNode {
  const { t, i18n } = useTranslation();
  const { timezone } = useSetup().store;
  const copy = () =>
    copyText(code).then(
      () => showToast({ text: t('common.copied'), tone: 'success' }),
      () => showToast({ text: t('common.failed'), tone: 'error' }),
    );

  return (
    <Card style={styles.card}>
      <Text
        variant="figure"
        selectable
        center
        testID="issued-code"
        maxFontSizeMultiplier={1}
        style={styles.code}
      >
        {code}
      </Text>
      <Text center>{how}</Text>
      <Text variant="caption" center>
        {t('settings.code.expires', {
          date: instantDateLabel(expiresAt, timezone, i18n.language),
          time: formatClock(expiresAt, timezone),
        })}
      </Text>
      <Button icon="copy" label={t('settings.code.copy')} onPress={copy} style={styles.copy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl },
  code: { fontSize: 36, lineHeight: 46, letterSpacing: 4 },
  copy: { marginTop: space.sm },
});
