import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack, IconButton, Screen, Segmented, Text, useLayout } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { chooseLanguage } from '@/lib/i18n/language';
import { space } from '@/lib/theme';
import { Brand } from './brand';
import { LANGUAGE_OPTIONS } from './languages';

interface EntryScreenProps {
  title: string;
  intro?: string;
  back?: boolean;
  children: ReactNode;
}

/** The frame of the screens that come before a store. */
export function EntryScreen({ title, intro, back, children }: EntryScreenProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { isCounter } = useLayout();
  return (
    <Screen width={isCounter ? 'full' : 'form'} contentStyle={styles.page}>
      <View style={isCounter ? styles.sideBySide : styles.stacked}>
        <Brand large={isCounter} />
        <View style={[styles.form, isCounter && styles.counterForm]}>
          <View style={styles.head}>
            {back && (
              <IconButton icon="chevron-left" ground="surface" label={t('common.back')} onPress={goBack} />
            )}
            <Text variant="display" role="heading" aria-level={1} style={styles.title}>
              {title}
            </Text>
          </View>
          {intro && (
            <Text color="muted" style={styles.intro}>
              {intro}
            </Text>
          )}
          {children}
        </View>
      </View>
      <Segmented
        label={t('account.more.language')}
        options={LANGUAGE_OPTIONS}
        value={i18n.language === 'ko' ? 'ko' : 'en'}
        onChange={chooseLanguage}
        style={styles.languages}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: 0, justifyContent: 'center' },
  stacked: { flexGrow: 1, gap: space.xl },
  sideBySide: {
    width: '100%',
    maxWidth: 1000,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 56,
    marginBottom: space.lg,
  },
  form: { gap: space.md, paddingHorizontal: space.xs },
  counterForm: { width: 400, justifyContent: 'center' },
  head: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: space.md },
  intro: { paddingHorizontal: space.md },
  languages: { alignSelf: 'center' },
});
