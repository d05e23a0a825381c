/** A browser's `Date` follows the system's time zone by itself. */
export const followTimeZone = () => () => {};
