import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import useGoHome from './account/useGoHome';
import useLog from './useLog';
import useLogWrite from './useLogWrite';
import useOnboarding from './useOnboarding';

/**
 * The tap that adds an import, given `useImport`'s result. On the first screen there is no log yet:
 * `form` then asks what the file does not say of the baby, and the same write starts the log.
 */
export default function useImportConfirm({ pairing, store }) {
  const navigation = useNavigation();
  const hasLog = useLog() !== null;
  const write = useLogWrite();
  const goHome = useGoHome();
  const onboarding = useOnboarding(store);
  const [isAdding, setAdding] = useState(false);

  const { fillIn } = onboarding;
  const baby = pairing?.pairs.find(({ startsLog }) => startsLog)?.startsLog;
  useEffect(() => {
    if (baby) fillIn(baby);
  }, [baby, fillIn]);

  async function add() {
    setAdding(true);
    const isAdded = await write(store);
    setAdding(false);
    if (isAdded && navigation.isFocused()) goHome();
  }

  if (hasLog) return { confirm: add, isAdding };
  return { confirm: onboarding.submit, isAdding: onboarding.isStarting, form: onboarding };
}
