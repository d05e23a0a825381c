// A browser has no widgets.
export function listenToWidgets() {}
export async function showOnWidgets() {}
export async function importWidgetTaps() {}
