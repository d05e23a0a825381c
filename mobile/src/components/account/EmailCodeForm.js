import { EMAIL_CODE_LENGTH } from '@baby-log/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readEmailDigits } from '../../domain/emailCode';
import useCountdown from '../../hooks/account/useCountdown';
import useFormat from '../../hooks/useFormat';
import Button from '../Button';
import Card from '../Card';
import HeroPage from '../HeroPage';
import DigitBoxes from './DigitBoxes';
import StepFailure from './StepFailure';

const RESEND_SECONDS = 30;
const ABOUT_THE_CODE = ['code_wrong', 'code_expired'];

/** Takes the mailed code, and checks it as the last digit arrives. */
export default function EmailCodeForm({ mail, send, verify, onChangeAddress }) {
  const { codeLength = EMAIL_CODE_LENGTH } = mail;
  const { t } = useTranslation();
  const format = useFormat();
  const [digits, setDigits] = useState('');
  const seconds = useCountdown(mail.sentAt, RESEND_SECONDS);
  const error = verify.error ?? send.error;
  const isAboutCode = ABOUT_THE_CODE.includes(error?.code);
  const isComplete = digits.length === codeLength;
  const submit = () => isComplete && verify.run(digits);

  function edit(typed) {
    const next = readEmailDigits(typed, digits, codeLength);
    if (next === digits || verify.isPending) return;
    setDigits(next);
    if (next.length === codeLength) verify.run(next);
    else verify.reset();
  }

  function resend() {
    verify.reset();
    send.run(mail.email);
  }

  return (
    <HeroPage
      back
      icon="mail-open"
      title={t('email.codeTitle')}
      message={t('email.sentTo', { email: mail.email })}
    >
      <Card>
        <DigitBoxes
          length={codeLength}
          label={t('email.code', { digits: codeLength })}
          hint={t(codeLength > EMAIL_CODE_LENGTH ? 'email.longCodeHint' : 'email.codeHint')}
          error={isAboutCode ? format.error(error.code) : undefined}
          testID="email-code"
          value={digits}
          onChange={edit}
          onSubmitEditing={submit}
        />
        {!isAboutCode && <StepFailure error={error} />}
        <Button
          label={t('email.verify')}
          testID="email-verify"
          busy={verify.isPending}
          disabled={!isComplete}
          onPress={submit}
        />
      </Card>
      <View>
        <Button
          variant="link"
          label={seconds > 0 ? t('email.resendIn', { seconds }) : t('email.resend')}
          testID="email-resend"
          busy={send.isPending}
          disabled={seconds > 0 || verify.isPending}
          onPress={resend}
        />
        <Button
          variant="link"
          label={t('email.change')}
          testID="email-change"
          disabled={verify.isPending}
          onPress={onChangeAddress}
        />
      </View>
    </HeroPage>
  );
}
