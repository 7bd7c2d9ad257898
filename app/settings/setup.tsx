import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import type { AddLineHandle } from '@/components/settings/add-line';
import { MembersEditor } from '@/components/settings/members-editor';
import { RatesEditor } from '@/components/settings/rates-editor';
import { RoomsEditor } from '@/components/settings/rooms-editor';
import { SetupSteps } from '@/components/settings/setup-steps';
import { TeamsEditor } from '@/components/settings/teams-editor';
import { Button, Header, Notice, Screen, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useSetup } from '@/lib/settings/use-setup';

const STEPS = ['rooms', 'teams', 'rate', 'people'] as const;

export default function SetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { store, rooms, teams, rates, members } = useSetup();
  const [index, setIndex] = useState(0);
  const step = STEPS[index] ?? 'rooms';
  const done = {
    rooms: rooms.length > 0,
    teams: teams.length > 0,
    rate: rates.length > 0,
    people: members.length > 1,
  };

  const addLine = useRef<AddLineHandle>(null);
  const goTo = async (next: number) => {
    if ((await addLine.current?.finish()) !== false) setIndex(next);
  };

  const header = (
    <Header
      title={t('settings.setup.title', { name: store.name })}
      subtitle={t('settings.setup.step', { step: index + 1, count: STEPS.length })}
      back={index > 0 && (() => goTo(index - 1))}
    />
  );
  const skipsRate = step === 'rate' && !done.rate;
  const footer =
    step === 'people' ? (
      <Button label={t('settings.setup.finish')} onPress={() => router.dismissTo('/board')} />
    ) : (
      <Button
        variant={skipsRate ? 'secondary' : 'primary'}
        label={t(skipsRate ? 'settings.setup.skip' : 'common.next')}
        onPress={() => goTo(index + 1)}
      />
    );

  return (
    <Screen header={header} footer={footer}>
      <SetupSteps
        steps={STEPS.map((name) => ({ label: t(`settings.setup.steps.${name}`), done: done[name] }))}
        current={index}
        onSelect={goTo}
      />
      <Text variant="title" center role="heading" aria-level={2}>
        {t(`settings.setup.intros.${step}`)}
      </Text>
      {step === 'rooms' && <RoomsEditor ref={addLine} />}
      {step === 'teams' && <TeamsEditor ref={addLine} />}
      {step === 'rate' && <RatesEditor />}
      {step === 'people' && <Notice tone="navy" text={t('settings.setup.peopleHint')} />}
      {step === 'people' && <MembersEditor />}
    </Screen>
  );
}
