import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../components/Button';
import Card from '../components/Card';
import DottedList from '../components/DottedList';
import Header from '../components/Header';
import Treatment from '../components/home/Treatment';
import Page from '../components/Page';
import ThemedText from '../components/ThemedText';
import useHandover from '../hooks/useHandover';
import useHome from '../hooks/useHome';
import { useHomeMemory } from '../stores/home';

/** The whole of Home's card: the handover, and the doses of `{ childId?, medicine? }` among the temperatures. */
export default function SummaryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const home = useHome();
  const handoverIn = useHandover();
  const handover = home && handoverIn(home);
  const child = home?.children.find(({ childId }) => childId === route.params?.childId) ?? home;

  function dismiss() {
    useHomeMemory.setState({ absence: null });
    navigation.goBack();
  }

  return (
    <Page header={<Header back title={t('summary.title')} />}>
      {handover && (
        <Card testID="whole-handover">
          <View>
            <ThemedText variant="strong">{handover.heading}</ThemedText>
            {handover.ofEach.map((parts, at) => (
              <DottedList key={at} variant="body" parts={parts} />
            ))}
          </View>
          <Button label={t('home.handover.dismiss')} testID="dismiss-handover" onPress={dismiss} />
        </Card>
      )}
      {child?.treatment.length > 0 && (
        <Treatment
          treatment={child.treatment}
          repeats={child.repeats}
          now={child.now}
          name={home.children.length > 1 && child.name}
          medicine={route.params?.medicine}
        />
      )}
      {child?.treatment.length === 0 && !handover && (
        <ThemedText tone="quiet">{t('summary.nothing')}</ThemedText>
      )}
    </Page>
  );
}
