import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SERVER_TOO_OLD } from '../db/waiting';
import { authorOf, enderOf } from '../domain/members';
import { describeEntry } from '../i18n/describeEntry';
import useFormat from './useFormat';
import useIsStalled from './useIsStalled';
import useLog from './useLog';

// A list is drawn once more as its log is erased.
const NO_LOG = { members: [] };

function wordsOfRow(row, { t, format, members, userId, isStalled }) {
  const { entry } = row;
  const needsFixing = Boolean(entry.sync_error) && entry.sync_error !== SERVER_TOO_OLD;
  const isWaiting =
    entry.sync_state === 'pending' && !needsFixing && (isStalled || Boolean(entry.sync_error));
  const author = authorOf(members, entry);
  const name = format.memberName(author);
  // The badge already names a parent who ended their own sleep.
  const ender = entry.ended_at && entry.ended_by && format.memberName(enderOf(members, entry));
  const described = describeEntry({ ...row, endedBy: ender !== name && ender }, t, format);
  const detail = needsFixing ? t('entry.needsFixing') : described.detail;
  const time = !described.statesStart && format.time(entry.started_at);
  const badge = { text: format.badge(author), name, colour: author?.colour };
  const isUnnamedSelf = author?.user_id === userId && !author?.display_name;

  return {
    ...described,
    detail,
    detailTone: row.isStale || needsFixing ? 'warning' : 'quiet',
    hasNote: Boolean(entry.note) && !needsFixing,
    time,
    isWaiting,
    badge,
    // A spoken label holds all that the row shows, so that voice control finds it.
    label: [
      described.title,
      ...detail.split('\n'),
      time,
      badge.text,
      badge.text !== name && !isUnnamedSelf && t('entry.recordedBy', { name }),
      isWaiting && t('entry.waiting'),
    ]
      .filter(Boolean)
      .join(', '),
  };
}

function wordsMadeOnce(context) {
  const made = new WeakMap();
  return (row) => {
    if (!made.has(row)) made.set(row, wordsOfRow(row, context));
    return made.get(row);
  };
}

/** Gives `wordsOf(row)`: all that a row of `buildTimeline` says. Each row's words are made once. */
export default function useRowWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const { members, userId } = useLog() ?? NO_LOG;
  const isStalled = useIsStalled();

  return useMemo(
    () => wordsMadeOnce({ t, format, members, userId, isStalled }),
    [t, format, members, userId, isStalled],
  );
}
