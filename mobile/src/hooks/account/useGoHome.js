import { useNavigation } from '@react-navigation/native';
import { usePhoneStore } from '../../stores/phone';
import useLog from '../useLog';

/** Gives `goHome()`, for after a step. If the step brought or took the log, the screen has closed. */
export default function useGoHome() {
  const navigation = useNavigation();
  const hadLog = useLog() !== null;
  return () => {
    const isOpen = hadLog && usePhoneStore.getState().log !== null;
    if (isOpen) navigation.popTo('Tabs', { screen: 'Home' });
  };
}
