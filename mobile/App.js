import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import DialogHost from './src/components/DialogHost';
import ToastHost from './src/components/ToastHost';
import useAppearance from './src/hooks/useAppearance';
import { FormatContext } from './src/hooks/useFormat';
import { PaletteContext } from './src/hooks/usePalette';
import useStartup from './src/hooks/useStartup';
import useWidget from './src/hooks/useWidget';
import i18n from './src/i18n';
import Navigation from './src/navigation/Navigation';

function OpenApp() {
  useWidget();
  return (
    <>
      <Navigation />
      <ToastHost />
      <DialogHost />
    </>
  );
}

export default function App() {
  const { isDone } = useStartup();
  const { palette, format } = useAppearance();
  if (!isDone) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <PaletteContext value={palette}>
            <FormatContext value={format}>
              <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
              <OpenApp />
            </FormatContext>
          </PaletteContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
