import { MINUTE_MS } from '@baby-log/core';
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

  const { code, retryAfterMs } = error;
  const wait = retryAfterMs && format.duration(Math.ceil(retryAfterMs / MINUTE_MS) * MINUTE_MS);
  const isTimed = code === 'too_many_tries' && wait;
  const way = WAYS_OUT[code];
  return (
    <Notice
      testID="step-failure"
      icon={code === 'offline' ? 'cloud-offline-outline' : undefined}
      message={isTimed ? t('account.tryAgainIn', { wait }) : format.error(code)}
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
