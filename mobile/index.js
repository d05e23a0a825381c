import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import App from './App';
import { followRegion } from './src/i18n';
import { listenToWidgets } from './src/platform/widget';

// Here, since a widget or a background task also has words, and mounts no App.
followRegion(getLocales()[0].regionCode);
registerRootComponent(App);
listenToWidgets();
