import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { readLog } from '../../db/logs';
import { serverUrl } from '../../platform/server';
import { keep, KEPT, useKept } from '../../stores/queries';
import useLog from '../useLog';
import useNow from '../useNow';
import usePhone from '../usePhone';
import useMembers from './useMembers';
import useStanding from './useStanding';
import useStep from './useStep';

/** Changes when anyone joins, so that a used code does not come back after they have left. */
function seatOf({ householdId, members }) {
  const joins = members.filter(({ role }) => role !== 'owner').map(({ joined_at }) => joined_at);
  return [householdId, ...joins].join();
}

/** The log's unused invite, and `create()`, which goes by way of the Email screen if it must. */
export default function useInvite() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { db, account } = usePhone();
  const { email } = useStanding();
  const { isOwner, partner } = useMembers();
  const log = useLog();
  const kept = useKept(KEPT.invite);
  const invite = kept?.seat === seatOf(log) ? kept : null;
  const hasExpired = useNow((now) => invite !== null && Date.parse(invite.expires_at) <= now);
  const canInvite = isOwner && !partner;

  const step = useStep(
    async () => {
      const { code, expires_at, link } = await account.createInvite();
      const seat = seatOf(await db.read(readLog));
      keep(KEPT.invite, { code, expires_at, seat, link: link ?? `${serverUrl}/join/${code}` });
    },
    { inline: true },
  );

  const resume = useEffectEvent(() => {
    navigation.setParams({ invite: undefined });
    if (canInvite) step.run();
  });
  // A link's parameters are text, so no link can replace the live code.
  const isBackFromEmail = params?.invite === true;
  useEffect(() => {
    if (isBackFromEmail) resume();
  }, [isBackFromEmail]);

  return {
    canInvite,
    invite: hasExpired ? null : invite,
    hasExpired,
    isCreating: step.isPending,
    error: step.error,
    create: () => (email ? step.run() : navigation.navigate('Email', { next: 'invite' })),
  };
}
