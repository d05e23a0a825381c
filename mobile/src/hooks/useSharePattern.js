import { useTranslation } from 'react-i18next';
import { readMeasurements } from '../db/measurements';
import { describePattern } from '../i18n/describePattern';
import { sendText } from '../stores/share';
import { showToast } from '../stores/toast';
import useFormat from './useFormat';
import useLog from './useLog';
import usePhone from './usePhone';

/** Gives `share()`, which sends a `pattern` and the latest measurements as text. */
export default function useSharePattern(pattern) {
  const { t } = useTranslation();
  const format = useFormat();
  const baby = useLog()?.baby;
  const { db } = usePhone();

  return async function share() {
    try {
      const measurements = await db.read(readMeasurements);
      const text = describePattern({ pattern, baby, measurements }, t, format);
      await sendText(text, t('pattern.share.copied'));
    } catch (error) {
      console.error(error);
      showToast({ tone: 'danger', message: t('pattern.share.failed') });
    }
  };
}
