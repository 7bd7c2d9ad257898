import type { ReactNode } from 'react';
import { formatClock, type IssuedCode } from '@sro/domain';
import { StyleSheet } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import { copyAndTell } from '@/lib/copy';
import { useTranslation } from '@/lib/i18n';
import { instantDateLabel } from '@/lib/i18n/dates';
import { useSetup } from '@/lib/settings/use-setup';
import { space } from '@/lib/theme';

/** A one-time code, large enough to read out across a counter. */
export function IssuedCodeCard({
  issued: { code, expiresAt },
  how,
  username,
}: {
  issued: IssuedCode;
  how: string;
  /** The account that the code resets. */
  username?: string;
}): ReactNode {
  const { t, i18n } = useTranslation();
  const { timezone } = useSetup().store;
  const copy = () => copyAndTell(code);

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
      {username && (
        <Text variant="strong" selectable center>
          {t('settings.code.username', { username })}
        </Text>
      )}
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
