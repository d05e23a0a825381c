import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import App from './App';
import { followRegion } from './src/i18n';
import { runInBackground } from './src/platform/backgroundTask';
import { listenToWidgets } from './src/platform/widget';
import { connectAhead } from './src/platform/storage';
import { catchUp } from './src/stores/background';

connectAhead();
// Here, since a widget or a background task also has words, and mounts no App.
followRegion(getLocales()[0].regionCode);
registerRootComponent(App);
listenToWidgets(catchUp);
runInBackground(catchUp);
