import { isManager } from '@sro/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LanguageSheet } from '@/components/account/language-sheet';
import { LANGUAGE_OPTIONS } from '@/components/account/languages';
import { PasswordSheet } from '@/components/account/password-sheet';
import { ProfileCard } from '@/components/account/profile-card';
import { StoreList } from '@/components/account/store-list';
import { ChatSettings } from '@/components/chat/chat-settings';
import { Card, CountBadge, Header, ListRow, Screen, Section, Sheet, Text } from '@/components/ui';
import { useSignOut } from '@/lib/account/use-sign-out';
import { useTranslation } from '@/lib/i18n';
import { useSession } from '@/lib/session';
import { useStore, useSyncStatus } from '@/lib/store';

export default function MoreScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const { me } = useStore();
  const { memberships } = useSession();
  const { review } = useSyncStatus();
  const signOut = useSignOut();
  const [sheet, setSheet] = useState<'password' | 'language' | 'stores'>();
  const close = () => setSheet(undefined);
  const language = LANGUAGE_OPTIONS.find(({ value }) => value === i18n.language)?.label;

  return (
    <Screen header={<Header title={t('common.tabs.more')} />}>
      <ProfileCard />
      <Section title={t('account.more.store')}>
        <Card list>
          {isManager(me.role) && (
            <>
              <ListRow
                icon="settings"
                title={t('settings.title')}
                onPress={() => router.navigate('/settings')}
              />
              <ListRow
                icon="file-text"
                title={t('account.more.auditLog')}
                onPress={() => router.navigate('/audit-log')}
              />
            </>
          )}
          <ListRow
            icon="upload-cloud"
            title={t('account.more.review')}
            right={review > 0 && <CountBadge count={review} />}
            onPress={() => router.navigate('/review')}
          />
          {memberships.length > 1 && (
            <ListRow icon="repeat" title={t('account.more.switchStore')} onPress={() => setSheet('stores')} />
          )}
          <ListRow
            icon="log-in"
            title={t('account.more.joinAnother')}
            onPress={() => router.navigate('/join-store')}
          />
        </Card>
      </Section>
      <ChatSettings />
      <Section title={t('account.more.account')}>
        <Card list>
          <ListRow
            icon="globe"
            title={t('account.more.language')}
            right={<Text color="muted">{language}</Text>}
            onPress={() => setSheet('language')}
          />
          <ListRow
            icon="lock"
            title={t('account.more.changePassword')}
            onPress={() => setSheet('password')}
          />
          <ListRow
            icon="log-out"
            danger
            chevron={false}
            title={t('account.signOut.action')}
            onPress={signOut}
          />
        </Card>
      </Section>
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'language' && <LanguageSheet onClose={close} />}
      {sheet === 'stores' && (
        <Sheet title={t('account.more.switchStore')} onClose={close}>
          <StoreList onPicked={close} />
        </Sheet>
      )}
    </Screen>
  );
}
