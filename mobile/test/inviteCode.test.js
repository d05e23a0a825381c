import assert from 'node:assert/strict';
import test from 'node:test';
import { INVITE_ALPHABET, INVITE_LENGTH, LANGUAGES, inviteLink } from '@baby-log/core';
import { convertQwertyToHangul } from 'es-hangul';
import fc from 'fast-check';
import { REFUSAL_STATUS } from '../../backend/refusal.js';
import { readEmailDigits } from '../src/domain/emailCode.js';
import { readInviteCode } from '../src/domain/inviteCode.js';
import i18n from '../src/i18n/index.js';

const anyCode = fc.string({
  unit: fc.constantFrom(...INVITE_ALPHABET),
  minLength: INVITE_LENGTH,
  maxLength: INVITE_LENGTH,
});
const readsEveryCode = (write) =>
  fc.assert(
    fc.property(anyCode, (code) => assert.deepEqual(readInviteCode(write(code)), { code })),
    { seed: 5, numRuns: 500 },
  );

test('a code is read as people give it', () => {
  for (const typed of [
    'k7m4qx',
    ' K7M 4QX\n',
    'K 7 M 4 Q X',
    'k7m-4qx',
    'K7M–4QX',
    'Ｋ７Ｍ　４ｑｘ',
    '\u200eK7M4QX\u200b',
    '“K7M4QX”.',
    'ㅏ7ㅡ4ㅂㅌ',
    'ㅏ7ㅡ4ㅃㅌ',
    'https://log.example.com/join/k7m4qx?utm_source=chat',
    'babylog://join/K7M4QX',
    'thanks! the code is k7m4qx, shared by Mum',
    'use K7M 4QX',
    '여보 코드는 K7M4QX야',
    '[엄마] [오후 3:05] K7M4QX',
    'K7M4QX K7M4QX',
  ]) {
    assert.deepEqual(readInviteCode(typed), { code: 'K7M4QX' }, typed);
  }
  assert.deepEqual(readInviteCode('thanks, the code is bcdfgh'), { code: 'BCDFGH' });
});

test('a code typed with a Korean keyboard on is read, however its keys composed', () => {
  readsEveryCode((code) => [...code.toLowerCase()].map(convertQwertyToHangul).join(''));
  for (const [typed, code] of [
    ['뮻234', 'ABC234'],
    ['관23', 'RHKS23'],
    ['값23', 'RKQT23'],
    ['ㅘㅄ23', 'HKQT23'],
    ['가나다', 'RKSKEK'],
  ]) {
    assert.deepEqual(readInviteCode(typed), { code }, typed);
    assert.deepEqual(readInviteCode(typed.normalize('NFD')), { code }, typed);
  }
});

test('the app’s own invite message is read in both languages, whatever the baby is called', () => {
  for (const lng of LANGUAGES) {
    const write = (link) => (code) =>
      i18n.t('invite.message', { lng, baby: 'HANNAH', code, link: link(code) });
    readsEveryCode(write((code) => `https://baby22.example.com/join/${code}`));
    // Some chat apps turn the link into a card, and leave it out of the copied text.
    readsEveryCode(write(() => ''));
  }
});

test('text that holds no code is refused with the cause', () => {
  for (const [typed, error] of [
    ['', 'invite_incomplete'],
    ['K7M4Q', 'invite_incomplete'],
    ['K7M4QXX', 'invite_incomplete'],
    ['thanks, see you at home', 'invite_incomplete'],
    ['K7M4Q0', 'invite_lookalike'],
    ['k7m4ql', 'invite_lookalike'],
    ['K7M4Q#', 'code_not_valid'],
    ['K7M4QX or P3N8RW', 'invite_ambiguous'],
    ['a'.repeat(1_000_000), 'invite_too_long'],
  ]) {
    assert.deepEqual(readInviteCode(typed), { error }, typed.slice(0, 30));
  }
});

test('no text makes the reader throw', () => {
  const hangul = fc.integer({ min: 0x1100, max: 0xd7ff }).map((at) => String.fromCodePoint(at));
  const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: hangul }));
  fc.assert(
    fc.property(anyText, (typed) => {
      const { code, error } = readInviteCode(typed);
      assert.ok(code || i18n.exists(`errors.${error}`));
    }),
    { seed: 5, numRuns: 2000 },
  );
});

test('an email code is read from keys, from a paste and from a whole mail', () => {
  for (const [previous, typed, digits] of [
    ['12', '123', '123'],
    ['123', '12', '12'],
    ['12', '12a', '12'],
    ['123456', '1234567', '7'],
    ['123456', '123456 ', '123456'],
    ['123456', '12345', '12345'],
    ['', '６５４ ３２１', '654321'],
    ['12', '12654321', '654321'],
    ['123456', '123456654321', '654321'],
    ['', 'It works for 10 minutes. Your code is 054321.', '054321'],
  ]) {
    assert.equal(readEmailDigits(typed, previous), digits, typed);
  }
});

test('every refusal of the server has words in both languages', () => {
  for (const lng of LANGUAGES) {
    for (const code of Object.keys(REFUSAL_STATUS)) {
      assert.ok(i18n.getResource(lng, 'translation', `errors.${code}`), `${lng} ${code}`);
    }
  }
});

test("a link's key is read with its code, unless it was cut short", () => {
  const invite = { code: 'K7M4QX', key: 'ABCDEFGHJK23456789MN' };
  const link = inviteLink('https://log.example.com', invite);
  for (const typed of [
    link,
    `Join the log with the code K7M4QX, or open ${link}.`,
    `${link}로 들어오세요`,
    link.replace('?', '?from=chat&'),
    inviteLink('babylog:/', invite),
  ])
    assert.deepEqual(readInviteCode(typed), invite, typed);
  assert.deepEqual(readInviteCode(link.slice(0, -1)), { code: invite.code });
});

test('a long email code is read as a short one is', () => {
  assert.equal(readEmailDigits('1234567', '123456', 10), '1234567');
  assert.equal(readEmailDigits('12Use 01234 56789 within 10 minutes', '12', 10), '0123456789');
  assert.equal(readEmailDigits('01234567895', '0123456789', 10), '5');
});
