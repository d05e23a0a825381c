import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shareText } from '../../platform/invites';
import { showToast } from '../../stores/toast';
import useLog from '../useLog';
import useStep from './useStep';

const TICK_MS = 2000;

async function copyText(text) {
  if (!(await setStringAsync(text))) throw Object.assign(new Error(), { code: 'not_copied' });
}

/** `copy()` takes the bare code, and `send()` a message with the code and its link. */
export default function useInviteSending({ code, link }) {
  const { t } = useTranslation();
  const { baby } = useLog();
  const [isCopied, setCopied] = useState(false);

  useEffect(() => {
    const timer = isCopied && setTimeout(() => setCopied(false), TICK_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  const copy = useStep(async () => {
    await copyText(code);
    setCopied(true);
  });
  const send = useStep(async () => {
    const message = t('invite.message', { baby: baby.name, code, link });
    if (await shareText(message)) return;
    await copyText(message);
    showToast({ message: t('invite.messageCopied') });
  });

  return { isCopied, copy: () => copy.run(), send: () => send.run() };
}
