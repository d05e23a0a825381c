import { getCalendars, getLocales } from 'expo-localization';

export const usesUsUnits = () => getLocales()[0].measurementSystem === 'us';
export const uses24HourClock = () => getCalendars()[0].uses24hourClock === true;
