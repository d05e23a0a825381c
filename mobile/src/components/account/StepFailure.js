import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import Chip from '../Chip';
import Notice from '../Notice';

const WAYS_OUT = {
  signed_out: { screen: 'Email', label: 'account.signIn' },
  has_partner: { screen: 'Sharing', label: 'account.openSharing' },
  different_logs: { screen: 'Sharing', label: 'account.openSharing' },
};

/** Why a step failed, in place, with the screen that can put it right. */
export default function StepFailure({ error }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  if (!error) return null;

  const { code } = error;
  const way = WAYS_OUT[code];
  return (
    <Notice
      testID="step-failure"
      icon={code === 'offline' ? 'cloud-offline-outline' : undefined}
      message={format.failure(error)}
    >
      {way && (
        <Chip
          label={t(way.label)}
          testID="step-way-out"
          onPress={() => navigation.navigate(way.screen, undefined, { pop: true })}
        />
      )}
    </Notice>
  );
}
