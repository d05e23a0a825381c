import assert from 'node:assert/strict';
import { KILLED } from './device.js';
import { loseReply, offline } from './network.js';

const kill = async (phone, step, action) => (await phone.killDuring(step, action)) === KILLED;

const breakRequest = (tamper) => async (phone, step, action) => {
  let sent = 0;
  phone.network.tamper = (request, deliver) =>
    sent++ === step ? tamper(request, deliver) : deliver();
  await action().catch((error) => assert.match(error.code, /^(offline|\w+_waiting)$/));
  phone.network.tamper = null;
  await phone.reopen();
  return sent > step;
};

/** Each runs `action` with a fault at that step, reopens the app, and says whether it got so far. */
export const BREAKS = {
  'wherever the app is killed': kill,
  'whichever request is lost': breakRequest(offline),
  'whichever reply is lost': breakRequest(loseReply),
};

/** Runs `story(step)` on an empty server for step 0, 1, 2… while it says that it was broken. */
export async function forEveryStep(world, story) {
  const emptyServer = await world.server.snapshot();
  let step = 0;
  while (await story(step)) {
    step += 1;
    await world.closePhones();
    await world.server.restore(emptyServer);
  }
  assert.ok(step > 0);
}
