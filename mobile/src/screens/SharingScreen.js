import { useTranslation } from 'react-i18next';
import BlockerNotice from '../components/account/BlockerNotice';
import InviteCard from '../components/account/InviteCard';
import MemberList from '../components/account/MemberList';
import SharingCard from '../components/account/SharingCard';
import Header from '../components/Header';
import ListRow from '../components/ListRow';
import Page from '../components/Page';
import Section from '../components/Section';
import SyncRow from '../components/status/SyncRow';
import useBlocker from '../hooks/account/useBlocker';
import useInvite from '../hooks/account/useInvite';
import useMembers from '../hooks/account/useMembers';
import useFormat from '../hooks/useFormat';

export default function SharingScreen({ navigation }) {
  const { t } = useTranslation();
  const blocker = useBlocker();
  const { partner } = useMembers();
  const { canInvite, ...inviting } = useInvite();
  const name = useFormat().memberName(partner);

  return (
    <Page header={<Header back title={t('sharing.title')} />}>
      <BlockerNotice />
      {canInvite && <InviteCard {...inviting} />}
      {partner && !blocker && (
        <SharingCard
          icon="people"
          title={t('sharing.sharedWith', { name })}
          message={t('sharing.sharedDetail')}
        />
      )}
      <MemberList isExpectingPartner={canInvite && inviting.invite !== null} />
      {!partner && (
        <Section>
          <ListRow
            icon="enter-outline"
            title={t('onboarding.haveCode')}
            detail={t('sharing.joinDetail')}
            testID="enter-code"
            onPress={() => navigation.navigate('Join')}
          />
        </Section>
      )}
      <Section title={t('sharing.sync')}>
        <SyncRow />
      </Section>
    </Page>
  );
}
