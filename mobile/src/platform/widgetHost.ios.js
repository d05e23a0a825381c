import { ExtensionStorage } from '@bacons/apple-targets';

export const redrawWidgets = () => ExtensionStorage.reloadWidget();

/** The iOS widget queues its own taps: see targets/widget/. */
export function listenToWidgets() {}
