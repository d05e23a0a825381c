import { emailRule, MINUTE_MS } from '@baby-log/core';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { readStanding } from '../../db/account/standing';
import { confirm } from '../../stores/dialog';
import { keep, KEPT, useKept } from '../../stores/queries';
import { showToast } from '../../stores/toast';
import useLog from '../useLog';
import useNow from '../useNow';
import usePhone from '../usePhone';
import useStep from './useStep';

// Well past the code's ten minutes, so that the screen does not change under a slow typist.
const MAIL_KEPT_MS = 60 * MINUTE_MS;

const WITHOUT_LOG = ['no_log', 'was_removed', 'log_was_deleted'];

/**
 * Mailing a code and checking it. `mail` is `{ email, codeLength, sentAt }` between the two.
 * It outlives a restart, because the phone may close this app while the parent is in their mail.
 */
export default function useEmailSteps() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const { db, account } = usePhone();
  const hasLog = useLog() !== null;
  const kept = useKept(KEPT.mail);
  const mail = useNow((now) => (now - kept?.sentAt < MAIL_KEPT_MS ? kept : null));
  const forgetMail = () => keep(KEPT.mail, null);

  async function explainNoLog(outcome, email) {
    const hasEarlier = (await db.read(readStanding)).to_fetch.length > 0;
    const isStarting = await confirm({
      icon: 'mail-outline',
      title: t(`email.noLog.${outcome}.title`),
      message: t(`email.noLog.${outcome}.message`, { email }),
      points: [hasEarlier && t('email.earlierLog')],
      action: t('email.startLog'),
      variant: 'main',
      cancelLabel: t('email.other'),
    });
    if (isStarting) navigation.goBack();
  }

  /** Couples share addresses, and the owner's would put both parents' entries under one name. */
  async function checkCode(email, code) {
    try {
      return await account.verifyEmail(email, code);
    } catch (error) {
      if (error.code !== 'owners_email') throw error;
      const asOwner = await confirm({
        icon: 'people-outline',
        title: t('email.ownersEmail.title'),
        message: t('email.ownersEmail.message'),
        action: t('email.ownersEmail.proceed'),
        cancelLabel: t('email.other'),
      });
      return asOwner && account.verifyEmail(email, code, { asOwner });
    }
  }

  const send = useStep(
    async (typed) => {
      const codeLength = await account.startEmail(typed, i18n.language);
      keep(KEPT.mail, { email: emailRule.parse(typed), codeLength, sentAt: Date.now() });
    },
    { inline: true },
  );

  const verify = useStep(
    async (code) => {
      const { email } = mail;
      const outcome = await checkCode(email, code);
      forgetMail();
      if (!outcome) return;
      if (WITHOUT_LOG.includes(outcome)) return explainNoLog(outcome, email);
      // A question takes over this screen, and a first log closes it.
      if (outcome === 'question' || !hasLog || !navigation.isFocused()) return;
      if (params?.next === 'invite') return navigation.popTo('Sharing', { invite: true });
      showToast({ message: t(`email.outcomes.${outcome}`, { email }) });
      navigation.goBack();
    },
    { inline: true },
  );

  return { mail, send, verify, forgetMail };
}
