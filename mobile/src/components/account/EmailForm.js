import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import Button from '../Button';
import Card from '../Card';
import HeroPage from '../HeroPage';
import TextField from '../TextField';
import StepFailure from './StepFailure';

/** Takes the address. `purpose` picks the words under `email.purposes`. */
export default function EmailForm({ purpose, text, onChange, send }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isInvalid = send.error?.code === 'email_invalid';
  const submit = () => send.run(text);

  return (
    <HeroPage
      back
      icon="mail"
      title={t(`email.purposes.${purpose}.title`)}
      message={t(`email.purposes.${purpose}.message`)}
    >
      <Card>
        <TextField
          label={t('email.address')}
          hint={t('email.addressHint')}
          error={isInvalid ? format.error(send.error.code) : undefined}
          testID="email-address"
          value={text}
          onChange={onChange}
          onSubmitEditing={submit}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
        />
        {!isInvalid && <StepFailure error={send.error} />}
        <Button
          label={t('email.send')}
          testID="email-send"
          busy={send.isPending}
          onPress={submit}
        />
      </Card>
    </HeroPage>
  );
}
