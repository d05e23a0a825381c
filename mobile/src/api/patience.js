import axios from 'axios';

/**
 * One of axios's own adapters, with a `timeout` that counts silence. As it comes, it counts the whole
 * request, and a page that is still arriving on a weak signal would never get through.
 */
export function patientAdapter(name = axios.defaults.adapter) {
  const adapter = axios.getAdapter(name);

  return async function request({ timeout, signal, ...config }) {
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
      const watching = { onDownloadProgress: onProgress, onUploadProgress: onProgress };
      return await adapter({ ...config, ...watching, signal: giveUp.signal });
    } finally {
      clearTimeout(timer);
      timer = null;
      signal?.removeEventListener('abort', abort);
    }
  };
}
