const NURSING = {
  isNursing: true,
  details: ['left_seconds', 'right_seconds', 'amount_ml', 'milk'],
  labels: { amount_ml: 'top_up', milk: 'top_up_milk' },
};

// A feed that is `at_breast` and has no kind. Some other logs do not say which side it was.
const SIDELESS_NURSING = {
  ...NURSING,
  icon: 'heart-outline',
  details: ['ended_at', 'amount_ml', 'milk'],
};

/**
 * Each type and kind of entry, described once. A kind takes from its type what it does not say.
 *
 * - `details` are the fields that it may carry besides its start and note, in the order shown.
 * - `endIsLength`: a parent gives a start and how long it took, so the end moves with the start.
 * - `isTitle`: the kind is a better title than the type. A bath is a bath, not an "other".
 * - `isNursing`: it was at the breast, so its length is nursing time and its amount a top-up.
 * - `labels` name a field that has another word here. `side` is the field that times this breast.
 *
 * A new kind needs a line here, and its words under `kinds` and `chips` in each language.
 */
export const TYPES = {
  feed: {
    icon: 'bottle',
    details: ['amount_ml', 'ended_at'],
    kindField: 'feed_kind',
    kinds: {
      breast_left: { ...NURSING, icon: 'breast-left', side: 'left_seconds' },
      breast_right: { ...NURSING, icon: 'breast-right', side: 'right_seconds' },
      bottle: { details: ['milk', 'amount_ml', 'ended_at'] },
      // Korean has no word that covers both milk and solids.
      solids: {
        icon: 'restaurant-outline',
        details: ['food', 'amount_g', 'ended_at'],
        isTitle: true,
      },
    },
  },
  diaper: {
    icon: 'water-outline',
    kindField: 'diaper_kind',
    kinds: { wet: { icon: 'water' }, dirty: { icon: 'dirty' }, both: { icon: 'wet-and-dirty' } },
  },
  sleep: { icon: 'moon-outline', details: ['ended_at'], endIsLength: false },
  other: {
    icon: 'create-outline',
    isTitle: true,
    kindField: 'other_kind',
    kinds: {
      medicine: { icon: 'medkit-outline', details: ['medicine_name', 'dose'] },
      temperature: { icon: 'thermometer-outline', details: ['temperature_c'] },
      pump: {
        icon: 'funnel-outline',
        // The amount is the total, whether or not the sides are given.
        details: ['amount_ml', 'left_ml', 'right_ml', 'ended_at'],
        labels: { amount_ml: 'pumped' },
      },
      bath: { icon: 'bath' },
      tummy_time: { icon: 'body-outline', details: ['ended_at'] },
    },
  },
};

// What every description starts from, and all that is known of a type from a newer version.
const PLAIN = {
  icon: 'help-circle-outline',
  details: [],
  labels: {},
  endIsLength: true,
  isNursing: false,
  isTitle: false,
  kindField: null,
  kinds: {},
};

const own = (object, key) => (Object.hasOwn(object, key) ? object[key] : undefined);

/**
 * The description of an entry, or of just `{ type }`. `kind` is `null` if it has none or one that
 * this version does not know, and `isKnown` is then false. `titleKey` is the key of its words.
 */
export function descriptionOf(entry) {
  const ofType = own(TYPES, entry.type);
  const { kinds, ...type } = { ...PLAIN, ...ofType };
  const stated = (type.kindField && entry[type.kindField]) ?? null;
  const ofKind = own(kinds, stated);
  const isSideless = entry.type === 'feed' && stated === null && entry.at_breast;
  const description = { ...type, ...ofKind, ...(isSideless && SIDELESS_NURSING) };
  const typeKey = ofType ? `types.${entry.type}` : 'types.unknown';
  return {
    ...description,
    kind: ofKind ? stated : null,
    choices: Object.keys(kinds),
    isKnown: Boolean(ofType && (ofKind || stated === null)),
    isTitle: Boolean(ofKind && description.isTitle),
    titleKey: ofKind && description.isTitle ? `kinds.${stated}` : typeKey,
    tone: ofType ? entry.type : 'other',
  };
}

/** Whether an entry's end stands for a length. It follows the type alone, which no edit changes. */
export const endIsLength = ({ type }) => own(TYPES, type)?.endIsLength ?? PLAIN.endIsLength;

export const ENTRY_TYPES = Object.keys(TYPES);
export const [FEED_KINDS, DIAPER_KINDS, OTHER_KINDS] = ['feed', 'diaper', 'other'].map((type) =>
  Object.keys(TYPES[type].kinds),
);
export const MILKS = ['formula', 'breast_milk'];

const DESCRIPTIONS = Object.values(TYPES).flatMap((type) => [
  type,
  ...Object.values(type.kinds ?? {}),
]);

/** Every field that some type or kind has as a detail. */
export const DETAIL_FIELDS = [...new Set(DESCRIPTIONS.flatMap(({ details = [] }) => details))];

const naming = (entry, kind) => ({
  [descriptionOf(entry).kindField]: kind,
  ...(entry.at_breast && { at_breast: null }),
});

/** The details that an entry states, and that another `kind` has no place for. */
export function displacedBy(entry, kind) {
  const [before, after] = [entry, { ...entry, ...naming(entry, kind) }].map(descriptionOf);
  // A bottle is no top-up, though the two have the same fields.
  const wasOwnFeed = after.isNursing && !before.isNursing && before.kind !== null;
  const stays = (field) =>
    // A nursing's length is kept beside its sides.
    (field === 'ended_at' && after.isNursing) || (after.details.includes(field) && !wasOwnFeed);
  return before.details.filter((field) => !stays(field) && (entry[field] ?? null) !== null);
}

/**
 * The changes that give an entry another kind. What that displaces is cleared, so that a bottle's
 * 120 ml does not stay behind in the volume as solids.
 */
export const changeOfKind = (entry, kind) => ({
  ...naming(entry, kind),
  ...Object.fromEntries(displacedBy(entry, kind).map((field) => [field, null])),
});
