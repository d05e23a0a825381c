import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { childrenOnHome } from '../../domain/children';
import { namesOf } from '../../i18n/describeChildren';
import { copyText, sendText } from '../../stores/share';
import useLog from '../useLog';
import useStep from './useStep';

const TICK_MS = 2000;

/** `copy()` takes the bare code, and `send()` a message with the code and its link. */
export default function useInviteSending({ code, link }) {
  const { t } = useTranslation();
  const names = namesOf(childrenOnHome(useLog()), t);
  const [isCopied, setCopied] = useState(false);

  useEffect(() => {
    const timer = isCopied && setTimeout(() => setCopied(false), TICK_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  const copy = useStep(async () => {
    await copyText(code);
    setCopied(true);
  });
  const send = useStep(() =>
    sendText(t('invite.message', { baby: names, code, link }), t('invite.messageCopied')),
  );

  return { isCopied, copy: () => copy.run(), send: () => send.run() };
}
