import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ComponentProps, type ReactElement } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from '../components/ui/Button';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import type { IconName } from '../components/ui/Icon';
import { LoadingView, StatusView } from '../components/ui/StatusView';
import { useAppStore } from '../src/hooks/useAppStore';
import { useColors } from '../src/hooks/useColors';
import { ServicesContext, useServices } from '../src/hooks/useServices';
import type { Services } from '../src/services/createServices';
import { createPaperTheme } from './libraryThemes';
import { Navigator } from './Navigator';

const FONT_FILES = {
  Barlow_500Medium,
  Barlow_600SemiBold,
  BarlowSemiCondensed_700Bold,
  ...Ionicons.font,
};

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Ionicons name={name as IconName} size={size} color={color} />,
};

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <SafeAreaProvider>
          <ThemedApp />
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}

function ThemedApp(): ReactElement {
  const { platform } = useServices();
  const colors = useColors();
  const themeName = useAppStore('settings', (settings) => settings.theme);
  const systemBarStyle = themeName === 'sunlight' ? 'dark' : 'light';
  const paperTheme = useMemo(() => createPaperTheme(themeName), [themeName]);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const status = useAppStore('startup', (startup) => startup.status);
  const isLoading = status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (fontError) platform.logError(fontError);
  }, [fontError, platform]);
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={systemBarStyle} />
      {/* Without this entry, the bar stays hidden after the dashboard's own entry unmounts. */}
      <NavigationBar style={systemBarStyle} hidden={false} />
      <ErrorBoundary>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          {isLoading && <LoadingView />}
          {!isLoading && (status === 'ready' ? <Navigator /> : <StartupFailure />)}
        </PaperProvider>
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}

function StartupFailure(): ReactElement {
  const { t } = useTranslation();
  const { start } = useServices();
  return (
    <StatusView
      icon="server-outline"
      title={t('common.startup.title')}
      body={t('common.startup.body')}
    >
      <Button tone="primary" label={t('common.retry')} onPress={() => void start()} />
    </StatusView>
  );
}
