import { ExtensionStorage } from '@bacons/apple-targets';
import { Paths } from 'expo-file-system';
import { secretsIn } from './secrets';

export const redrawWidgets = () => ExtensionStorage.reloadWidget();

/** Where AppGroup.swift looks for the widget's token. An App Group is also a keychain group. */
export const widgetKeychain = secretsIn({
  keychainService: 'widget',
  accessGroup: Object.keys(Paths.appleSharedContainers)[0],
});

/** The iOS widget queues and sends its own taps: see targets/widget/. */
export function listenToWidgets() {}
