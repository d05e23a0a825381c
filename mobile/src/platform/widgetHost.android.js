import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { newId } from '../db/edits';
import { TAP_TYPES } from '../domain/widget';
import { PALETTES } from '../theme';
import AndroidWidget from './AndroidWidget';
// Notes the time zone now, since a widget can start the JavaScript long before the app opens.
import './timeZone';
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

/** Android runs this with no screen and no database, also when the app is closed. */
async function handleWidget({ widgetInfo, clickAction, renderWidget }) {
  // A click carries no time of its own.
  const tappedAt = Date.now();
  const isTap = TAP_TYPES.includes(clickAction) && readSnapshot()?.hasLog;
  if (isTap) queueTap({ id: newId(), tappedAt, type: clickAction });
  renderWidget(draw(widgetInfo));
  if (isTap) await redrawWidgets();
}

export const listenToWidgets = () => registerWidgetTaskHandler(handleWidget);
