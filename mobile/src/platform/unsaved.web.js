/** Has the browser ask before a reload or a closed tab, which no write to the log would outlast. */
export function holdUnsaved() {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
