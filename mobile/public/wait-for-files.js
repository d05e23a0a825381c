// A worker that answers once no other has the database's files open: with nothing, or with why
// they cannot be opened. Only a worker can ask. It reads and writes nothing.
const RETRY_MS = 50;
const GIVE_UP_AT = performance.now() + 15_000;

async function waitFor(file) {
  try {
    (await file.createSyncAccessHandle()).close();
  } catch (error) {
    // Safari has its own name for a file in use.
    const isInUse = ['NoModificationAllowedError', 'InvalidStateError'].includes(error.name);
    if (!isInUse || performance.now() > GIVE_UP_AT) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    await waitFor(file);
  }
}

async function waitForAll() {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle('expo-sqlite', { create: true });
  for await (const file of folder.values()) await waitFor(file);
}

waitForAll().then(
  () => postMessage(null),
  (error) => postMessage(String(error)),
);
