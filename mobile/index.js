import { registerRootComponent } from 'expo';
import App from './App';
import { listenToWidgets } from './src/platform/widget';

registerRootComponent(App);
listenToWidgets();
