import { useNavigation } from '@react-navigation/native';
import usePhone from '../usePhone';
import useGoHome from './useGoHome';
import useStep from './useStep';

/** The two ways out of the merge question that a sign-in, or another phone, has raised. */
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
  return { answer, cancel };
}
