import { getCalendars, getLocales } from 'expo-localization';

// Browsers all over the world call themselves en-US, so the time zone has to agree.
export const usesUsUnits = () =>
  getLocales()[0].regionCode === 'US' && /^America\/|Honolulu/.test(getCalendars()[0].timeZone);

// expo-localization asks without an hour, and browsers then leave the clock out of their answer.
const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
export const uses24HourClock = () => !hour12;
