import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useSignOut } from '@/lib/account/use-sign-out';
import { useTranslation } from '@/lib/i18n';
import { useSession } from '@/lib/session';
import { space } from '@/lib/theme';

export function SignedInAs(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const signOut = useSignOut();
  return (
    <View style={styles.line}>
      <Text variant="caption" numberOfLines={1} style={styles.name}>
        {user && t('account.join.signedInAs', { name: user.username })}
      </Text>
      <Button variant="quiet" compact label={t('account.signOut.action')} onPress={signOut} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  name: { flex: 1 },
});
