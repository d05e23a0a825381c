import { inviteLink } from '@baby-log/core';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { readLog } from '../../db/logs';
import { serverUrl } from '../../platform/server';
import { keep, KEPT, queryClient } from '../../stores/queries';
import useLog from '../useLog';
import useNow from '../useNow';
import usePhone from '../usePhone';
import useSyncStatus from '../useSyncStatus';
import useMembers from './useMembers';
import useServerAnswer from './useServerAnswer';
import useStanding from './useStanding';
import useStep from './useStep';

/** Changes when anyone joins, so that a used code is not what is kept after they have left. */
function keyOf({ householdId, members }) {
  const joins = members.filter(({ role }) => role !== 'owner').map(({ joined_at }) => joined_at);
  return [...KEPT.invite, householdId, ...joins];
}

/**
 * The log's unused invite, and `create()`, which goes by way of the Email screen if it must. An invite
 * `isUnchecked` while the server cannot be asked whether it still works.
 */
export default function useInvite() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { db, account } = usePhone();
  const { email } = useStanding();
  const { isOwner, partner } = useMembers();
  const isSignedOut = useSyncStatus((status) => status.signedOut);
  // Signing a phone out from another ends the code that it kept.
  const canInvite = isOwner && !partner && !isSignedOut;
  const { data, error, isFetchedAfterMount } = useServerAnswer(
    keyOf(useLog()),
    account.readInvite,
    {
      enabled: canInvite,
    },
  );
  const hasExpired = useNow((now) => Date.parse(data?.expires_at) <= now);

  const step = useStep(
    async () => {
      const key = keyOf(await db.read(readLog));
      const created = await account.createInvite().finally(async () => {
        // An answer that is on its way may be about the code before.
        await queryClient.cancelQueries({ queryKey: key });
        // And with no reply, the code may have been replaced all the same.
        queryClient.invalidateQueries({ queryKey: key });
      });
      keep(key, created);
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
    canInvite: canInvite && error?.code !== 'signed_out',
    invite:
      data && !hasExpired ? { ...data, link: data.link ?? inviteLink(serverUrl, data) } : null,
    hasExpired,
    isChecking: !isFetchedAfterMount,
    isUnchecked: Boolean(error),
    isCreating: step.isPending,
    error: step.error,
    create: () => (email ? step.run() : navigation.navigate('Email', { next: 'invite' })),
  };
}
