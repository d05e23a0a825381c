/** A second tap on a button within this time is the finger bouncing, on Home and on the widget. */
export const BOUNCE_MS = 400;
