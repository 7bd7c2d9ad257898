import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge, Icon, Tap, Text } from '@/components/ui';
import { useBottomMargin } from '@/components/ui/screen';
import type { TabName } from '@/lib/account/access';
import { useTranslation } from '@/lib/i18n';
import { colors, radius, shadows, sizes, space } from '@/lib/theme';
import { TABS } from './tabs';

interface TabBarProps {
  /** The routes that exist for this member. */
  routes: string[];
  active: string | undefined;
  badges?: Partial<Record<TabName, number>>;
  onSelect(name: TabName): void;
}

export function TabBar({ routes, active, badges, onSelect }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  const bottom = useBottomMargin();

  return (
    <View style={[styles.dock, { bottom }]}>
      <View role="tablist" style={styles.bar} testID="tab-bar">
        {TABS.filter(({ name }) => routes.includes(name)).map(({ name, label, icon }) => {
          const selected = name === active;
          const ink = selected ? 'tabActive' : 'white';
          const title = t(`common.tabs.${label}`);
          const count = badges?.[name] ?? 0;
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={selected}
              aria-label={count > 0 ? `${title}, ${t('common.unread', { count })}` : title}
              onPress={() => onSelect(name)}
              style={[styles.tab, selected && styles.selected]}
            >
              <View>
                <Icon name={icon} size={22} color={ink} />
                {count > 0 && <CountBadge count={count} onDark style={styles.badge} />}
              </View>
              <Text
                variant={selected ? 'tag' : 'caption'}
                color={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={styles.label}
              >
                {title}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: sizes.tabBarWidth,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.tabBar,
    ...shadows.floating,
  },
  tab: {
    flexGrow: 1,
    minWidth: 56,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.glaze },
  label: { fontSize: 12, lineHeight: 15 },
  badge: { position: 'absolute', top: -6, left: 14 },
});
