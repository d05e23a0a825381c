/** Android's home screen, with one widget of each kind: what was last drawn on each, by name. */
export const launcher = {};

/** The native side of react-native-android-widget. */
export const AndroidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }],
  drawWidgetById(picture, widgetName) {
    launcher[widgetName] = picture;
  },
};
