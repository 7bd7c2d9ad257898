import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { zoneLabel } from '@/components/settings/store-fields';
import { StoreSheet } from '@/components/settings/store-sheet';
import { Card, Header, ListRow, Screen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { hourLabel } from '@/lib/i18n/moments';
import { useSetup } from '@/lib/settings/use-setup';

export default function StoreSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { store, rooms, teams, rates, members } = useSetup();
  const [editing, setEditing] = useState(false);
  const pages = [
    { name: 'rooms', icon: 'grid', summary: t('settings.rooms.count', { count: rooms.length }) },
    { name: 'teams', icon: 'users', summary: t('settings.teams.count', { count: teams.length }) },
    {
      name: 'rates',
      icon: 'tag',
      summary: rates.map((rate) => rate.name).join(', ') || t('settings.rates.empty'),
    },
    { name: 'members', icon: 'user-check', summary: t('settings.members.count', { count: members.length }) },
  ] as const;

  return (
    <Screen header={<Header back title={t('settings.title')} />}>
      <Card list>
        <ListRow
          icon="home"
          title={store.name}
          subtitle={t('settings.store.summary', {
            zone: zoneLabel(store.timezone),
            time: hourLabel(store.businessDayStartHour),
          })}
          onPress={() => setEditing(true)}
        />
      </Card>
      <Card list>
        {pages.map(({ name, icon, summary }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.${name}.title`)}
            subtitle={summary}
            onPress={() => router.navigate(`/settings/${name}`)}
          />
        ))}
      </Card>
      {editing && <StoreSheet store={store} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
