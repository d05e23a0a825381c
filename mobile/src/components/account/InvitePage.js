import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../Button';
import Card from '../Card';
import HeroPage from '../HeroPage';
import Notice from '../Notice';
import TextField from '../TextField';

/**
 * Where an invite's link lands in a browser. A code has one use, so the parent says where to spend
 * it. With no `openInBrowser`, this browser has turned out unable to keep a log.
 */
export default function InvitePage({ code, isOnPhone, openInApp, openInBrowser }) {
  const { t } = useTranslation();
  const [isOpening, setOpening] = useState(false);

  const inApp = {
    icon: 'phone-portrait-outline',
    label: t('inviteLink.app'),
    testID: 'open-phone-app',
    onPress: openInApp,
  };
  const inBrowser = openInBrowser && {
    icon: 'browsers-outline',
    label: t('inviteLink.browser'),
    testID: 'join-check',
    busy: isOpening,
    onPress() {
      setOpening(true);
      openInBrowser();
    },
  };
  const ways = (isOnPhone ? [inApp, inBrowser] : [inBrowser, inApp]).filter(Boolean);

  return (
    <HeroPage icon="key" title={t('inviteLink.title')} message={t('inviteLink.intro')}>
      <Card>
        <TextField
          readOnly
          selectTextOnFocus
          label={t('join.code')}
          hint={t('inviteLink.hint')}
          testID="invite-code"
          variant="title"
          value={code}
          style={styles.code}
        />
        {!inBrowser && <Notice message={t('inviteLink.noStorage')} />}
        {ways.map((way, at) => (
          <Button key={way.testID} variant={at === 0 ? 'main' : 'outline'} {...way} />
        ))}
      </Card>
    </HeroPage>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, textAlign: 'center', letterSpacing: 6 },
});
