import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useStanding from '../../hooks/account/useStanding';
import { confirm } from '../../stores/dialog';
import { space } from '../../theme';
import Button from '../Button';
import ThemedText from '../ThemedText';
import InviteCode from './InviteCode';
import SharingCard from './SharingCard';
import StepFailure from './StepFailure';

/** Shows what `useInvite` gives: the live code, or the way to make one. */
export default function InviteCard({ invite, hasExpired, isCreating, error, create, ...check }) {
  const { t } = useTranslation();
  const { email } = useStanding();

  async function replace() {
    const isSure = await confirm({
      icon: 'key-outline',
      title: t('invite.replace.title'),
      message: t('invite.replace.message', { code: invite.code }),
      action: t('invite.replace.action'),
      variant: 'main',
    });
    if (isSure) create();
  }

  if (invite) {
    return (
      <SharingCard
        icon="key"
        message={t(check.isUnchecked ? 'invite.unchecked' : 'invite.enterThis')}
      >
        <InviteCode invite={invite} {...check} />
        <StepFailure error={error} />
        <Button
          variant="link"
          label={t('invite.replace.button')}
          testID="invite-replace"
          busy={isCreating}
          onPress={replace}
          style={styles.last}
        />
      </SharingCard>
    );
  }
  return (
    <SharingCard
      icon="people"
      title={t('invite.title')}
      message={t(hasExpired ? 'invite.expired' : 'invite.intro')}
    >
      <StepFailure error={error} />
      <Button
        label={t('invite.create')}
        testID="create-invite"
        busy={isCreating}
        onPress={create}
        style={styles.create}
      />
      {email === null && (
        <ThemedText variant="caption" tone="quiet" centred>
          {t('invite.needsEmail')}
        </ThemedText>
      )}
    </SharingCard>
  );
}

const styles = StyleSheet.create({
  create: { marginTop: space.sm },
  last: { marginBottom: -space.lg, marginTop: -space.xs },
});
