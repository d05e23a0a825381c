import { useNavigation } from '@react-navigation/native';
import { readQuestion } from '../../db/question';
import useLogQuery from '../useLogQuery';
import usePhone from '../usePhone';
import useGoHome from './useGoHome';
import useStep from './useStep';

/** The merge question that a sign-in, or another phone, has raised, and the two ways out of it. */
export default function useQuestion() {
  const navigation = useNavigation();
  const { account } = usePhone();
  const goHome = useGoHome();

  const answer = useStep(async ({ merge }) => {
    await account.answerQuestion({ merge });
    goHome();
  });
  const cancel = useStep(async () => {
    await account.cancelQuestion();
    navigation.goBack();
  });
  return { question: useLogQuery(readQuestion), answer, cancel };
}
