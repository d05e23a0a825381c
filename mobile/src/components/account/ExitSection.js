import { useTranslation } from 'react-i18next';
import { STATE } from '../../domain/standing';
import useDeleteAccount from '../../hooks/account/useDeleteAccount';
import useSignOut from '../../hooks/account/useSignOut';
import useStanding from '../../hooks/account/useStanding';
import Section from '../Section';
import BusyRow from '../BusyRow';
import PrivacyLinks from './PrivacyLinks';

/** The foot of Settings: what is stored, and the two rows that clear the phone. */
export default function ExitSection() {
  const { t } = useTranslation();
  const { email, state } = useStanding();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();

  return (
    <>
      <PrivacyLinks />
      <Section>
        {/* Signing out would drop a deletion that the server may not have had yet. */}
        {email && state !== STATE.deleting && (
          <BusyRow
            icon="log-out-outline"
            title={t('signOut.action')}
            testID="sign-out"
            busy={signOut.isPending}
            onPress={() => signOut.run()}
          />
        )}
        <BusyRow
          icon="trash-outline"
          tone="danger"
          title={t('deleteAccount.row')}
          testID="delete-account"
          busy={deletion.isPending}
          onPress={() => deletion.run()}
        />
      </Section>
    </>
  );
}
