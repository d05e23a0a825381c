import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { STATE } from '../../domain/standing';
import useMembers from '../../hooks/account/useMembers';
import usePhones from '../../hooks/account/usePhones';
import useStanding from '../../hooks/account/useStanding';
import useStep from '../../hooks/account/useStep';
import useFormat from '../../hooks/useFormat';
import usePhone from '../../hooks/usePhone';
import useSyncStatus from '../../hooks/useSyncStatus';
import BusyRow from '../BusyRow';
import ListRow from '../ListRow';
import Section from '../Section';
import PhonesRow from './PhonesRow';
import SetAsideLogs from './SetAsideLogs';

function EmailRow({ email }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedOut = useSyncStatus((status) => status.signedOut);
  if (email && !isSignedOut) {
    return <ListRow icon="mail-outline" title={t('account.emailLinked')} detail={email} />;
  }
  return (
    <ListRow
      icon="mail-outline"
      tone="warning"
      title={t(email ? 'account.signInAgain' : 'account.linkEmail')}
      detail={email ?? t('account.noEmailWarning')}
      detailTone="warning"
      testID="link-email"
      onPress={() => navigation.navigate('Email')}
    />
  );
}

/** The account's part of Settings. */
export default function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = usePhone();
  const { email, state } = useStanding();
  const { partner } = useMembers();
  const name = useFormat().memberName(partner);
  const phones = usePhones();
  const upload = useStep(() => account.uploadLog());

  return (
    <>
      <Section title={t('account.title')}>
        <ListRow
          icon="people-outline"
          title={t('sharing.title')}
          detail={partner ? t('sharing.sharedWith', { name }) : t('account.notShared')}
          testID="open-sharing"
          onPress={() => navigation.navigate('Sharing')}
        />
        <EmailRow email={email} />
        {phones.count > 0 && <PhonesRow {...phones} />}
        {email && (state === STATE.deviceOnly || state === STATE.toUpload) && (
          <BusyRow
            icon="cloud-upload-outline"
            tone="warning"
            title={t('account.upload')}
            detail={t('account.uploadWarning')}
            detailTone="warning"
            testID="upload-log"
            busy={upload.isPending}
            onPress={() => upload.run()}
          />
        )}
      </Section>
      <SetAsideLogs />
    </>
  );
}
