// A form over a shared record has three texts for each box: the record's `live` one, the one that
// the parent had `seen` before touching it, and what is `typed` there now.

const oneBox = (field) => [field];
const differ = (boxes, one, other) => boxes.some((box) => one[box] !== other[box]);

/** What is `seen` once the record has changed: the fields that the parent has not touched follow it. */
export const followUntouched = ({ seen, live, typed }, boxesOf = oneBox) =>
  Object.fromEntries(
    Object.keys(live).map((box) => [box, (differ(boxesOf(box), typed, seen) ? seen : live)[box]]),
  );

/** Those of the touched `fields` whose saving would replace a value that the parent never saw. */
export const crossedFields = (fields, { seen, live, typed }, boxesOf = oneBox) =>
  fields.filter((field) => [seen, typed].every((known) => differ(boxesOf(field), live, known)));
