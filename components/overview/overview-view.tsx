import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, IconButton, Toggle, useBottomSpace, useLayout } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { amountsHidden, overviewOf } from '@/lib/overview/overview';
import { useImageExport } from '@/lib/overview/use-image-export';
import { useLive, useStore } from '@/lib/store';
import { space } from '@/lib/theme';
import { useObservable } from '@/lib/use-observable';
import { OverviewPicture } from './overview-picture';

const WAYS = [
  { way: 'save', icon: 'download' },
  { way: 'share', icon: 'share-2' },
] as const;

export function OverviewView(): ReactNode {
  const { t } = useTranslation();
  const { me } = useStore();
  const { gutter, isCounter } = useLayout();
  const bottomSpace = useBottomSpace();
  const hidden = useObservable(amountsHidden);
  const overview = useLive((rows, now) => overviewOf(rows, me, now, hidden));
  const picture = useRef<View>(null);
  const { run, busy } = useImageExport(
    picture,
    `overview-${overview.date}-${overview.clock.replace(':', '')}.png`,
  );

  return (
    <>
      <View style={[styles.tools, { paddingHorizontal: gutter + space.xs }]}>
        <Toggle
          label={t('overview.hideAmounts')}
          value={hidden}
          onChange={amountsHidden.set}
          style={styles.toggle}
        />
        {WAYS.map(({ way, icon }) => {
          const shared = { icon, label: t(`overview.${way}`), onPress: () => run(way) };
          return isCounter ? (
            <Button key={way} compact busy={busy === way} {...shared} />
          ) : (
            <IconButton
              key={way}
              color="white"
              ground="navy"
              size={20}
              disabled={busy !== null}
              {...shared}
            />
          );
        })}
      </View>
      <ScrollView contentContainerStyle={{ paddingBottom: bottomSpace }}>
        <OverviewPicture ref={picture} overview={overview} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.sm },
  toggle: { flexShrink: 1, marginRight: 'auto' },
});
