import { router } from 'expo-router';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { colors, radius, shadows, sizes, space } from '@/lib/theme';
import { useLayout } from '@/lib/use-layout';
import { CountBadge } from './badge';
import { IconButton } from './icon-button';
import { Text } from './text';

/** What every header shows beside its own content: the offline banner. */
export const HeaderBanner = createContext<ReactNode>(null);

export interface HeaderProps {
  title?: string;
  subtitle?: ReactNode;
  /** A chevron that goes back, or that calls the given function. */
  back?: boolean | (() => void);
  count?: number;
  right?: ReactNode;
  /** Centred content in place of a title, such as a Segmented on a phone. */
  children?: ReactNode;
}

/** A page opened by its address has nothing behind it, so it goes home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Header({ title, subtitle, back, count, right, children }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isCounter } = useLayout();
  const banner = useContext(HeaderBanner);
  const hasSides = Boolean(back || right);

  return (
    <View style={styles.header}>
      <View style={styles.pill}>
        {back ? (
          <IconButton
            icon="chevron-left"
            color="white"
            size={26}
            label={t('common.back')}
            onPress={back === true ? goBack : back}
          />
        ) : (
          <View style={hasSides && !isCounter ? styles.side : isCounter && styles.lead} />
        )}
        <View style={isCounter ? styles.wordsInLine : styles.wordsStacked}>
          {title !== undefined && (
            <View style={styles.titleLine}>
              <Text
                variant="title"
                color="white"
                role="heading"
                aria-level={1}
                numberOfLines={1}
                style={[styles.shrink, styles.title, isCounter && styles.large]}
              >
                {title}
              </Text>
              {count !== undefined && <CountBadge count={count} onDark />}
            </View>
          )}
          {subtitle ? (
            <Text
              variant={isCounter ? 'body' : 'caption'}
              color="white"
              numberOfLines={1}
              style={styles.subtitle}
            >
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {isCounter && banner}
        <View style={[styles.right, hasSides && styles.side]}>{right}</View>
      </View>
      {!isCounter && banner}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: space.sm },
  pill: {
    alignSelf: 'stretch',
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.crimson,
    ...shadows.floating,
  },
  lead: { width: space.md },
  side: { minWidth: sizes.touch },
  wordsInLine: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 20 },
  wordsStacked: { flex: 1, alignItems: 'center' },
  titleLine: { maxWidth: '100%', flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrink: { flexShrink: 1 },
  // Italic letters lean past their box, which a one-line text would clip.
  title: { paddingHorizontal: 2 },
  large: { fontSize: 22 },
  subtitle: { maxWidth: '100%', flexShrink: 1 },
  right: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
});
