import { logEntry } from '../../../src/db/taps.js';
import { settle } from '../family.js';
import { chooseKind, EDITOR_MOVES, leaveEditor } from './editorMoves.js';
import { timer } from './homeMoves.js';
import { answerClash, combine } from './reviewMoves.js';

// Chance alone seldom puts two parents on one entry at one time, so these see to it.

const ofPartner = (move) => ({
  ...move,
  parent: move.partner,
  partner: move.parent,
  serial: move.serial + 50,
});

async function edit(move) {
  const [, make] = move.pick(EDITOR_MOVES);
  await make(move);
  await leaveEditor(move);
}

async function inStep(move) {
  await leaveEditor(ofPartner(move));
  await settle(move.parent, move.partner);
}

async function bothAct(move) {
  await inStep(move);
  for (const each of [move, ofPartner(move)]) {
    await move.pick([edit, edit, timer])(each);
    // Or both would time the very same value, and neither's would be their own.
    move.wait(2000);
  }
}

async function combineWhileEdited(move) {
  const { parent, partner, ledger, pick } = move;
  const type = pick(['feed', 'other']);
  await leaveEditor(ofPartner(move));
  for (const phone of [partner, parent])
    await ledger.act(phone, () => phone.write((sql, now) => logEntry(sql, type, now)));
  await edit(move);
  await inStep(move);
  await combine(move);
  await edit(ofPartner(move));
}

async function bothSayWhat(move) {
  const { parent, ledger, pick } = move;
  const type = pick(['feed', 'other']);
  await ledger.act(parent, () => parent.write((sql, now) => logEntry(sql, type, now)));
  await inStep(move);
  for (const each of [move, ofPartner(move)]) {
    await chooseKind(each);
    await edit(each);
  }
  await inStep(move);
  await answerClash(move);
}

export const CROSSED_MOVES = [
  [2, bothSayWhat],
  [4, bothAct],
  [2, combineWhileEdited],
];
