import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { readInviteCode } from '../../domain/inviteCode';
import useFormat from '../../hooks/useFormat';
import Button from '../Button';
import Card from '../Card';
import HeroPage from '../HeroPage';
import TextField from '../TextField';
import ThemedText from '../ThemedText';
import StepFailure from './StepFailure';

// Longer than this it is a pasted message, which wide letters would make unreadable.
const LONGEST_CODE = 11;

const isAboutText = (error) => /^(invite_|code_not_valid)/.test(error?.code);

/** Takes the code. The text stays as typed, and the code that was read in it shows underneath. */
export default function JoinForm({ text, onChange, onCheck, isChecking, error, isFromLink }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { code } = readInviteCode(text);
  const isPlain = !code || code === text.trim().toUpperCase();

  return (
    <HeroPage back icon="key" title={t('join.title')} message={t('join.intro')}>
      <Card>
        <TextField
          label={t('join.code')}
          hint={isPlain ? t('join.hint') : t('join.readAs', { code })}
          error={isAboutText(error) ? format.error(error.code) : undefined}
          testID="invite-code"
          variant="title"
          value={text}
          onChange={onChange}
          onSubmitEditing={onCheck}
          autoFocus={!isFromLink}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          keyboardType="ascii-capable"
          enterKeyHint="go"
          style={[styles.input, text.length <= LONGEST_CODE && styles.spaced]}
        />
        {error?.code === 'code_not_valid' && (
          <ThemedText variant="caption" tone="quiet">
            {t('join.whyNotValid')}
          </ThemedText>
        )}
        {!isAboutText(error) && <StepFailure error={error} />}
        {error?.code === 'too_many_tries' && (
          <ThemedText variant="caption" tone="quiet">
            {t('join.useLink')}
          </ThemedText>
        )}
        <Button label={t('join.check')} testID="join-check" busy={isChecking} onPress={onCheck} />
      </Card>
    </HeroPage>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 64, textAlign: 'center' },
  spaced: { letterSpacing: 6 },
});
