import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { serverUrl } from '../../platform/server';
import { showFailure } from '../../stores/toast';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Section from '../Section';

const PAGES = [
  { path: 'privacy', icon: 'shield-checkmark-outline', title: 'privacy.policy' },
  { path: 'delete-account', icon: 'help-circle-outline', title: 'privacy.deleting' },
];

/** The server's two public pages, which open in the browser, in the app's language. */
export default function PrivacyLinks() {
  const { t, i18n } = useTranslation();
  if (!serverUrl) return null;

  const open = (path) => Linking.openURL(`${serverUrl}/${path}?lang=${i18n.language}`);
  return (
    <Section>
      {PAGES.map(({ path, icon, title }) => (
        <ListRow
          key={path}
          role="link"
          icon={icon}
          title={t(title)}
          trailing={<Icon name="open-outline" tone="quiet" size={18} />}
          testID={`link-${path}`}
          onPress={() => open(path).catch(showFailure)}
        />
      ))}
    </Section>
  );
}
