// A browser has no widgets.
export const hasWidgets = false;
export const widgetKeychain = null;
export function listenToWidgets() {}
export async function showOnWidgets() {}
export async function importWidgetTaps() {}
