import { useNavigation } from '@react-navigation/native';
import { addNotice } from '../../db/notices';
import usePhone from '../usePhone';
import useGoHome from './useGoHome';
import useStep from './useStep';

/** The two ways out of the merge question that a sign-in, or another phone, has raised. */
export default function useQuestion(question) {
  const navigation = useNavigation();
  const { db, account } = usePhone();
  const goHome = useGoHome();

  const answer = useStep(async ({ merge }) => {
    await account.answerQuestion({ merge });
    if (question.own)
      await db.write((sql) => addNotice(sql, merge ? 'merged' : 'set_aside'), 'sync');
    goHome();
  });
  const cancel = useStep(async () => {
    await account.cancelQuestion();
    navigation.goBack();
  });
  return { answer, cancel };
}
