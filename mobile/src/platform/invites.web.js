export async function shareText(text) {
  if (!navigator.share) return false;
  await navigator.share({ text }).catch((error) => {
    // Closing the sheet is not a failure.
    if (error.name !== 'AbortError') throw error;
  });
  return true;
}

export const openInPhoneApp = (code) => window.location.assign(`babylog://join/${code}`);
