import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { readQuestion } from '../../db/account/question';
import useLogQuery from '../useLogQuery';
import usePhone from '../usePhone';
import useGoHome from './useGoHome';
import useStep from './useStep';

/** The merge question that a sign-in, or another phone, has raised, and the two ways out of it. */
export default function useQuestion() {
  const navigation = useNavigation();
  const { account } = usePhone();
  const goHome = useGoHome();

  const answer = useStep(async (given) => {
    await account.answerQuestion(given);
    if (navigation.isFocused()) goHome();
  });
  const cancel = useStep(async ({ next } = {}) => {
    await account.cancelQuestion();
    if (!navigation.isFocused()) return;
    if (next) navigation.replace(next);
    else navigation.goBack();
  });

  const question = useLogQuery(readQuestion);
  const isAnsweredElsewhere = question === null && answer.isIdle && cancel.isIdle;
  const leave = useEffectEvent(goHome);
  useEffect(() => {
    if (isAnsweredElsewhere) leave();
  }, [isAnsweredElsewhere]);
  return { question, answer, cancel };
}
