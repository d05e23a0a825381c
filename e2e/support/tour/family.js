import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@baby-log/core';
import { baby, entry, measurement, ok, soloOwner } from '../../../backend/test/support/parents.js';

/** When the tour starts: by day, so that Home has its ad. */
export const START = Date.parse('2027-01-06T12:40:00+09:00');

/** What the tour's parents type, in each language. The long names are at their limits. */
export const TYPED = {
  en: {
    baby: 'Jiwoo',
    medicine: 'Paracetamol',
    longBaby: 'Alexandria Wilhelmina Featherstonehaugh',
    longParent: 'MaximilianAlexanders',
    note: 'Spat up a little afterwards, then settled and fell asleep on my shoulder',
  },
  ko: {
    baby: '지우',
    medicine: '챔프 시럽',
    longBaby: '하늘별님구름햇님보다사랑스러우리'.repeat(3).slice(0, 40),
    longParent: '사랑스러운우리아기의든든한첫째큰외할머니',
    note: '먹고 나서 조금 게웠는데 트림하고는 어깨에 기대어 금방 잠들었어요',
  },
};

const ago = (ms) => toInstant(START - ms);
const logged = (since, length, fields) =>
  entry({ started_at: ago(since), ended_at: length ? ago(since - length) : null, ...fields });

const dayOfEntries = (back, note) => [
  logged(back + 134 * MINUTE_MS, 25 * MINUTE_MS, { feed_kind: 'breast_right' }),
  logged(back + 3 * HOUR_MS, 0, { type: 'diaper', diaper_kind: 'both' }),
  logged(back + 4 * HOUR_MS, 0, { type: 'other', other_kind: 'bath', note }),
  logged(back + 10 * HOUR_MS, 0, { feed_kind: 'bottle', amount_ml: 480 }),
  logged(back + 15 * HOUR_MS, 10.8 * HOUR_MS, { type: 'sleep' }),
  logged(back + 17 * HOUR_MS, 0, { feed_kind: 'solids', amount_ml: 500 }),
  logged(back + 20 * HOUR_MS, 0, { feed_kind: 'bottle', amount_ml: 240 }),
];

/** An owner with long names, six days of entries, three measurements and a live `code`. */
export async function ownerOfFullLog(server, { longBaby, longParent, note }) {
  const owner = await soloOwner(server, {
    baby: baby({ name: longBaby, birth_date: '2026-10-08' }),
    display_name: longParent,
  });
  const entries = [0, 1, 2, 3, 4, 5].flatMap((day) => dayOfEntries(day * DAY_MS, note));
  const measurements = [
    measurement({ measured_on: '2026-10-08', weight_kg: 3.2, height_cm: 49.5, head_cm: 34 }),
    measurement({ measured_on: '2026-11-20', weight_kg: 4.65, height_cm: 55 }),
    measurement({ measured_on: '2026-12-28', weight_kg: 5.8, height_cm: 59.5, head_cm: 39.5 }),
  ];
  await ok(owner.push({ entries, measurements }));
  return Object.assign(owner, await ok(owner.invite()));
}
