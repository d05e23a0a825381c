import axios from 'axios';

// Any signal carries this much in time, and watching it go would cost more than sending it.
const SHORT_BODY_CHARACTERS = 16_000;

/**
 * One of axios's own adapters, with a `timeout` that counts silence. As it comes, it counts the whole
 * request, and a page that is still arriving on a weak signal would never get through. It is
 * watched if its body is long, or its reply `mayBeLong`.
 */
export function patientAdapter(name = axios.defaults.adapter) {
  const adapter = axios.getAdapter(name);

  return async function request({ timeout, signal, mayBeLong, ...config }) {
    const giveUp = new AbortController();
    const abort = () => giveUp.abort();
    let timer = setTimeout(abort, timeout);
    function onProgress() {
      if (!timer) return;
      clearTimeout(timer);
      timer = setTimeout(abort, timeout);
    }
    signal?.addEventListener('abort', abort);
    try {
      const isLong = mayBeLong || config.data?.length > SHORT_BODY_CHARACTERS;
      const watching = isLong && { onDownloadProgress: onProgress, onUploadProgress: onProgress };
      return await adapter({ ...config, ...watching, signal: giveUp.signal });
    } finally {
      clearTimeout(timer);
      timer = null;
      signal?.removeEventListener('abort', abort);
    }
  };
}
