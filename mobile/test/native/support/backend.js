import { act } from '@testing-library/react-native';
import axios from 'axios';
import { MessageChannel, receiveMessageOnPort, Worker } from 'node:worker_threads';
import { createNetwork } from '../../support/network';
import { never } from '../../support/until';
import { newParent, phone, settle } from './phone';

export const EMAIL = 'mum@example.com';

const GIVE_UP_MS = 120_000;
const { port1: port, port2 } = new MessageChannel();
const isAnswered = new Int32Array(new SharedArrayBuffer(4));
const worker = new Worker(require.resolve('./farSide'), {
  workerData: { port: port2, isAnswered },
  transferList: [port2],
});
afterAll(() => worker.terminate());

/** Calls a function of farSide.js. It blocks, so that a request takes no time on the fake clock. */
export function far(path, ...args) {
  Atomics.store(isAnswered, 0, 0);
  port.postMessage({ path, args });
  // The last call's wake-up can come late, and end this wait before its answer is there.
  while (Atomics.wait(isAnswered, 0, 0, GIVE_UP_MS) === 'ok');
  const { result, failure } = receiveMessageOnPort(port).message;
  if (failure) throw new Error(failure);
  return result;
}

// Node 20 has this only outside Jest's sandbox.
Symbol.dispose ??= Symbol.for('nodejs.dispose');

// A long poll would block, and only makes things sooner. Without it no test passes by its help.
const inject = (request) =>
  request.url.startsWith('/sync/wait') ? never() : far('inject', request);
export const network = createNetwork({ app: { inject } });
axios.defaults.adapter = network.adapter;

/** A new server, and a new phone with a log of its own and the app open. */
export async function newParentWithServer() {
  network.tamper = null;
  far('begin');
  await newParent(jest.getRealSystemTime());
}

/** The same, in a log that Dad has joined from his phone. */
export async function newCouple() {
  await newParentWithServer();
  const { account, sync } = phone();
  await act(async () => {
    await account.startEmail(EMAIL, 'en');
    await account.verifyEmail(EMAIL, far('server.codeFor', EMAIL));
    await sync.syncNow();
    far('dad.account.join', (await account.createInvite()).code);
    far('dad.sync.syncNow');
    await sync.syncNow();
  });
  await settle();
}

/** The entries on Dad's phone, deleted ones too, once it has synced. */
export function dadHas() {
  far('dad.sync.syncNow');
  return far('dad.rows');
}

/** Has Dad's phone `add` or `edit` an entry, and sync before and after. Gives the entry. */
export function dadDoes(action, ...args) {
  far('dad.sync.syncNow');
  const entry = far(`dad.${action}`, ...args);
  far('dad.sync.syncNow');
  return entry;
}
