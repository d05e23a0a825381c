// Reaches the web build's database from outside the app, to put it in states that no tap can.
import { until } from '../../mobile/test/support/until.js';

// Where expo-sqlite's file pool ends its own header and SQLite's file begins.
const POOL_HEADER_BYTES = 4096;

/** From the next load on, lets `runSql` and `stallDatabase` find the worker that runs SQLite. */
export const exposeDatabase = (page) =>
  page.addInitScript(() => {
    window.Worker = class extends Worker {
      constructor(url) {
        super(url);
        window.newestWorker = this;
      }
    };
  });

/** Runs statements on the app's own connection. With `waits: false` it only sets them off. */
export const runSql = (page, source, { waits = true } = {}) =>
  page.evaluate(
    ([source, waits]) =>
      new Promise((resolve, reject) => {
        const id = Math.random();
        window.newestWorker.addEventListener('message', ({ data }) => {
          if (data.id === id && data.error) reject(data.error);
          if (data.id === id) resolve();
        });
        const data = { nativeDatabaseId: 0, source };
        window.newestWorker.postMessage({ type: 'exec', id, data });
        if (!waits) resolve();
      }),
    [source, waits],
  );

/** Keeps the app's statements from SQLite, as a slow disk would, until the returned function is called. */
export async function stallDatabase(page) {
  const stalled = await page.evaluateHandle(() => {
    const messages = [];
    window.newestWorker.postMessage = (message) => messages.push(message);
    return messages;
  });
  return () =>
    stalled.evaluate((messages) => {
      delete window.newestWorker.postMessage;
      for (const message of messages) window.newestWorker.postMessage(message);
    });
}

/** Leaves the app for a page of the same site, and resolves once its files are closed. */
async function closeApp(page) {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(
    () =>
      new Promise((resolve, reject) => {
        const worker = new Worker('/wait-for-files.js');
        worker.onmessage = ({ data: failure }) => (failure ? reject(failure) : resolve());
        worker.onerror = () => reject(new Error('The worker did not load'));
      }),
  );
}

/** Closes the app and gives its database file, after writing `bytes` at `offset` if given. */
export async function databaseFile(page, { offset = 0, bytes } = {}) {
  await closeApp(page);
  const contents = await page.evaluate(
    async ([start, offset, bytes]) => {
      const root = await navigator.storage.getDirectory();
      for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
        const header = await (await handle.getFile()).slice(0, start).text();
        if (!header.startsWith('/baby-log.db\0')) continue;
        if (bytes) {
          const writer = await handle.createWritable({ keepExistingData: true });
          const data = new Uint8Array(bytes);
          await writer.write({ type: 'write', position: start + offset, data });
          await writer.close();
        }
        return new Uint8Array(await (await handle.getFile()).slice(start).arrayBuffer());
      }
    },
    [POOL_HEADER_BYTES, offset, bytes && [...bytes]],
  );
  return Buffer.from(contents);
}

async function readPool() {
  const root = await navigator.storage.getDirectory();
  let text = '';
  for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
    text += await (await handle.getFile()).text();
  }
  return text;
}

// The browser gives up on a file that SQLite shrinks during the read.
function allowShrinking(error) {
  if (!error.message.includes('NotReadableError')) throw error;
}

/** Every byte of the open app's database and its journals, as text. */
export async function storedBytes(page) {
  let text;
  await until(async () => (text = await page.evaluate(readPool).catch(allowShrinking)));
  return text;
}
