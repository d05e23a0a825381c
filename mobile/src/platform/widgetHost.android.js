import { TAP_TYPES } from '@baby-log/core';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { newId } from '../db/edits';
import { PALETTES } from '../theme';
import AndroidWidget from './AndroidWidget';
import { queueTap, readSnapshot, readTaps } from './widgetFolder';

// As named in app.config.js.
const WIDGETS = ['LastFeed', 'QuickLog'];

function draw({ widgetName }) {
  const props = {
    snapshot: readSnapshot(),
    taps: readTaps(),
    now: Date.now(),
    hasButtons: widgetName === 'QuickLog',
  };
  return {
    light: <AndroidWidget {...props} palette={PALETTES.light} />,
    dark: <AndroidWidget {...props} palette={PALETTES.dark} />,
  };
}

export const redrawWidgets = () =>
  Promise.all(WIDGETS.map((widgetName) => requestWidgetUpdate({ widgetName, renderWidget: draw })));

/** Android's widget is drawn by the app's own JavaScript, which syncs with the app's own token. */
export const widgetKeychain = null;

/** Android runs the handler with no screen, also when the app is closed, and gives it 30 s. */
export function listenToWidgets(catchUp) {
  registerWidgetTaskHandler(async ({ widgetInfo, clickAction, clickActionData, renderWidget }) => {
    // The patch to the library stamps these at the click. A task that waited over an update has none.
    const { clickId = newId(), clickedAt = Date.now(), babyId } = clickActionData;
    const isTap = TAP_TYPES.includes(clickAction) && readSnapshot()?.hasLog;
    // The tap is safe, and shows, before the database or the network is asked for anything.
    if (isTap) queueTap({ id: clickId, tappedAt: clickedAt, type: clickAction, babyId });
    renderWidget(draw(widgetInfo));
    if (isTap) await redrawWidgets();
    await catchUp();
  });
}
