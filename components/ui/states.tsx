import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { colors, radius, sizes, space } from '@/lib/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: { label: string; run(): unknown };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.ring}>
        <Icon name={icon} size={30} />
      </View>
      <Text variant="title" center style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" center style={styles.words}>
          {message}
        </Text>
      ) : null}
      {action && <Button label={action.label} onPress={action.run} style={styles.action} />}
    </View>
  );
}

export function LoadingState({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.state} aria-busy>
      <ActivityIndicator size="large" color={colors.crimson} />
      <Text color="muted">{label ?? t('common.loading')}</Text>
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry?(): unknown;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-triangle"
      title={title ?? t('common.failed')}
      message={message ?? t('common.failedHint')}
      action={onRetry && { label: t('common.retry'), run: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  ring: {
    width: 76,
    height: 76,
    marginBottom: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.slot,
    backgroundColor: colors.surfaceTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { maxWidth: sizes.form },
  action: { marginTop: space.sm },
});
