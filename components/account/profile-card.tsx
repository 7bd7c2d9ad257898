import { profileInput } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, FormField, IconButton, Sheet, Text } from '@/components/ui';
import { useRequestForm } from '@/lib/account/use-request-form';
import { useTranslation } from '@/lib/i18n';
import { useSession } from '@/lib/session';
import { useRows, useStore } from '@/lib/store';
import { colors, radius, space } from '@/lib/theme';
import { SubmitButton } from './submit-button';

function NameSheet({ name, onClose }: { name: string; onClose(): void }) {
  const { t } = useTranslation();
  const { api, refresh } = useSession();
  const request = useRequestForm(profileInput, {
    defaults: { displayName: name },
    send: (values) => api.post('/me', values).then(refresh).then(onClose),
  });
  return (
    <Sheet
      title={t('account.more.editName')}
      onClose={onClose}
      dirty={request.form.formState.isDirty}
      footer={<SubmitButton label={t('common.save')} request={request} />}
    >
      <FormField
        autoFocus
        control={request.control}
        name="displayName"
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        onSubmit={request.submit}
      />
    </Sheet>
  );
}

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const { me, store } = useStore();
  const team = useRows(
    (rows) => rows.get('teams', rows.get('staff_profiles', me.staffProfileId)?.teamId)?.name,
  );
  const [editing, setEditing] = useState(false);

  return (
    <Card style={styles.card} testID="profile">
      <View style={styles.avatar} aria-hidden>
        <Text variant="display" color="white" maxFontSizeMultiplier={1}>
          {[...me.displayName][0]}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="figure" color="ink">
          {me.displayName}
        </Text>
        <Text variant="caption">{[user?.username, store.name].filter(Boolean).join(' · ')}</Text>
        <View style={styles.badges}>
          <Badge label={t(`common.roles.${me.role}`)} tone="crimson" />
          {team && <Badge label={team} />}
        </View>
      </View>
      <IconButton
        icon="edit-2"
        size={18}
        ground="navyTint"
        label={t('account.more.editName')}
        onPress={() => setEditing(true)}
      />
      {editing && <NameSheet name={me.displayName} onClose={() => setEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  avatar: {
    width: 60,
    height: 60,
    borderRadius: radius.pill,
    backgroundColor: colors.navy,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
