export async function shareText(text) {
  if (!navigator.share) return false;
  await navigator.share({ text }).catch((error) => {
    // Closing the sheet is not a failure.
    if (error.name !== 'AbortError') throw error;
  });
  return true;
}

/**
 * The invite whose link opened this page, or `null`. The parent chooses where to join, and the rest
 * of the link goes along. The choice of the browser is kept in the address, which needs no storage.
 */
export function linkedInvite() {
  const link = new URL(window.location.href);
  const code = /^\/join\/(\w+)\/?$/.exec(link.pathname)?.[1];
  if (!code) return null;
  return {
    code: code.toUpperCase(),
    isOnPhone: window.matchMedia('(pointer: coarse)').matches,
    isForBrowser: link.searchParams.get('in') === 'browser',
    openInApp: () => window.location.assign(`babylog://join/${code}${link.search}`),
    chooseBrowser() {
      link.searchParams.set('in', 'browser');
      window.history.replaceState(null, '', link);
    },
  };
}
