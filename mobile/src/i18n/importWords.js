/** What `planImport` needs of the parent's language. */
export const importWords = (t) => ({
  describeSleep: (minutes) =>
    `${t('types.sleep')} ${t('time.hoursMinutes', { h: Math.floor(minutes / 60), m: minutes % 60 })}`,
});
