import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ChatServices } from '@/components/chat/chat-services';
import { RequestBanner } from '@/components/requests/request-list';
import { RootStack } from '@/components/shell/root-stack';
import { SyncBanner } from '@/components/sync/sync-banner';
import { ErrorState, Screen } from '@/components/ui';
import { HeaderBanner } from '@/components/ui/header';
import { RootLayer } from '@/components/ui/top-layer';
import { watchForUpdates } from '@/lib/app-update';
import { t } from '@/lib/i18n';
import { restoreLanguage } from '@/lib/i18n/language';
import { loadFonts } from '@/lib/platform/fonts';
import { AppProvider } from '@/lib/session';
import { colors } from '@/lib/theme';

void SplashScreen.preventAutoHideAsync();
watchForUpdates();

const BANNERS = (
  <>
    <RequestBanner />
    <SyncBanner />
  </>
);

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <ErrorState message={t('account.gate.crashed')} onRetry={retry} />
    </Screen>
  );
}

export default function RootLayout(): ReactNode {
  const [prepared, setPrepared] = useState(false);

  useEffect(() => {
    void Promise.allSettled([loadFonts(), restoreLanguage()]).then(() => setPrepared(true));
  }, []);

  return (
    <GestureHandlerRootView style={styles.page}>
      <StatusBar style="dark" />
      <AppProvider>
        <HeaderBanner value={BANNERS}>{prepared && <RootStack />}</HeaderBanner>
        {prepared && <ChatServices />}
        <RootLayer />
      </AppProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
