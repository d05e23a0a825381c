import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import InvitePage from './src/components/account/InvitePage';
import CrashGuard from './src/components/shell/CrashGuard';
import DialogHost from './src/components/shell/DialogHost';
import ServerQueries from './src/components/shell/ServerQueries';
import StoppedPage from './src/components/shell/StoppedPage';
import ToastHost from './src/components/shell/ToastHost';
import useAppearance from './src/hooks/useAppearance';
import { FormatContext } from './src/hooks/useFormat';
import { PaletteContext } from './src/hooks/usePalette';
import usePhone from './src/hooks/usePhone';
import useStartup from './src/hooks/useStartup';
import i18n from './src/i18n';
import Navigation from './src/navigation/Navigation';
import { KeyboardProvider } from './src/platform/keyboard';
import { keepRunning } from './src/stores/phone';

SplashScreen.preventAutoHideAsync();

function OpenApp() {
  const phone = usePhone();
  return (
    <ServerQueries>
      {/* Only then, so that the first screen does not wait for sync or its code. */}
      <Navigation onReady={() => keepRunning(phone)} />
      <ToastHost />
      <DialogHost />
    </ServerQueries>
  );
}

function Content({ invite, stopped }) {
  if (invite) return <InvitePage {...invite} />;
  return stopped ? <StoppedPage {...stopped} /> : <OpenApp />;
}

export default function App() {
  const startup = useStartup();
  const { palette, format } = useAppearance();
  if (!startup) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider preload={false}>
          <I18nextProvider i18n={i18n}>
            <PaletteContext value={palette}>
              <FormatContext value={format}>
                <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
                <View style={styles.app} onLayout={SplashScreen.hide}>
                  <CrashGuard>
                    <Content {...startup} />
                  </CrashGuard>
                </View>
              </FormatContext>
            </PaletteContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
