import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { ApiError } from '../../api/errors';
import { readInviteCode } from '../../domain/inviteCode';
import { currentMembers } from '../../domain/members';
import { readDisplayName } from '../../domain/profile';
import { STATE } from '../../domain/standing';
import resolverFor from '../resolverFor';
import useLog from '../useLog';
import usePhone from '../usePhone';
import useGoHome from './useGoHome';
import useStanding from './useStanding';
import useStep from './useStep';

const BACK_ACTIONS = ['GO_BACK', 'POP'];
const resolver = resolverFor(readDisplayName);

const isAlreadyIn = (log, { members }) =>
  log?.onServer && currentMembers(members).some((member) => member.user_id === log.userId);

/**
 * A join from end to end. `check.run(typed)` gives the `choice` to show, `join.run` takes the
 * answer, and `isWaiting` says that the server's reply was lost and the join will finish by itself.
 * `nameForm` takes the name of a joiner who has none yet. `linkedKey` is that of the link which
 * opened the screen: with any other code, the server ignores it.
 */
export default function useJoin(linkedKey) {
  const navigation = useNavigation();
  const { account } = usePhone();
  const { state, notices } = useStanding();
  const log = useLog();
  const goHome = useGoHome();
  const nameForm = useForm({ defaultValues: { displayName: '' }, resolver });
  const lateRefusal = notices.find(({ topic }) => topic === 'join_failed');

  const check = useStep(
    async (typed) => {
      if (lateRefusal) await account.dismissNotice(lateRefusal.topic);
      const { code, key = linkedKey, error } = readInviteCode(typed);
      if (error) throw new ApiError(error);
      const choice = await account.previewInvite(code, { key });
      if (isAlreadyIn(log, choice)) throw new ApiError('already_joined');
      return { ...choice, code, key };
    },
    { inline: true },
  );

  const join = useStep(
    async (answer) => {
      await account.join(check.data.code, { ...answer, key: check.data.key });
      if (navigation.isFocused()) goHome();
    },
    { inline: true },
  );

  const isWaiting = state === STATE.joining && (join.isIdle || join.isError);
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
    nameForm,
    error: lateRefusal ?? join.error ?? check.error,
    isChecking: check.isPending,
    check(typed) {
      join.reset();
      check.run(typed);
    },
  };
}
