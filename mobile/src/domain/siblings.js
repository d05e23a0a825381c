import { canShare } from './chips.js';

export const childOfTap = (tap) => tap.entries[0].baby_id;

/**
 * What a tap's toast offers for the other `children`, as `buildHome` gives them: to do it `also` for
 * one, or to `move` its entries there. Each is `{ id, action, childId, name, isChosen? }`.
 */
export function siblingChoicesFor(tap, children) {
  const { bare, picks = [], also = {} } = tap;
  const siblings = children.filter(({ childId }) => childId !== childOfTap(tap));
  const isSleep = tap.entries[0].type === 'sleep';
  // A sleep can be begun only for a child who is awake, and ended only for one who is not.
  const fits = (child) => (isSleep ? Boolean(child.runningSleep) !== Boolean(bare) : bare);
  const isShared = (child) => child.childId in also;

  const choices = (action, isOffered) =>
    siblings.filter(isOffered).map((child, at) => ({
      id: at === 0 ? action : `${action}-${at}`,
      action,
      childId: child.childId,
      name: child.name,
      isChosen: action === 'also' ? isShared(child) : undefined,
    }));
  const mayShare = picks.every(({ chip }) => canShare(chip, Object.keys(also).length + 1));
  return [
    ...choices('also', (child) => isShared(child) || (mayShare && fits(child))),
    ...choices('move', (child) => bare && !siblings.some(isShared) && fits(child)),
  ];
}
