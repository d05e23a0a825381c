import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { ApiError } from '../../api/errors';
import { readInviteCode } from '../../domain/inviteCode';
import { currentMembers } from '../../domain/members';
import useLog from '../useLog';
import usePhone from '../usePhone';
import useAccount from './useAccount';
import useGoHome from './useGoHome';
import useStep from './useStep';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

const isAlreadyIn = (log, { members }) =>
  log?.onServer && currentMembers(members).some((member) => member.user_id === log.userId);

/**
 * A join from end to end. `check.run(typed)` gives the `choice` to show, `join.run` takes the
 * answer, and `isWaiting` says that the server's reply was lost and the join will finish by itself.
 */
export default function useJoin() {
  const navigation = useNavigation();
  const { account } = usePhone();
  const { joining, notices } = useAccount();
  const log = useLog();
  const goHome = useGoHome();
  const lateRefusal = notices.find(({ kind }) => kind === 'join_failed');

  const check = useStep(
    async (typed) => {
      if (lateRefusal) await account.dismissNotice(lateRefusal.kind);
      const { code, error } = readInviteCode(typed);
      if (error) throw new ApiError(error);
      const choice = await account.previewInvite(code);
      if (isAlreadyIn(log, choice)) throw new ApiError('already_joined');
      return { ...choice, code };
    },
    { inline: true },
  );

  const join = useStep(
    async (answer) => {
      await account.join(check.data.code, answer);
      if (navigation.isFocused()) goHome();
    },
    { inline: true },
  );

  const isWaiting = Boolean(joining) && (join.isIdle || join.isError);
  const wasWaiting = useRef(false);
  const endWait = useEffectEvent(() => lateRefusal || goHome());
  useEffect(() => {
    if (wasWaiting.current && !isWaiting) endWait();
    wasWaiting.current = isWaiting;
  }, [isWaiting]);

  // Back from the preview leads to the code, as it was typed.
  const choice = join.isError ? undefined : check.data;
  usePreventRemove(Boolean(choice) && join.isIdle, ({ data: { action } }) =>
    BACK_ACTIONS.includes(action.type) ? check.reset() : navigation.dispatch(action),
  );

  return {
    choice,
    isWaiting,
    join,
    error: lateRefusal ?? join.error ?? check.error,
    isChecking: check.isPending,
    check(typed) {
      join.reset();
      check.run(typed);
    },
  };
}
