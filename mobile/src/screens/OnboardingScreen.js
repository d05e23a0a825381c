import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BabyFields from '../components/profile/BabyFields';
import Button from '../components/Button';
import Card from '../components/Card';
import HeroPage from '../components/HeroPage';
import { TYPE_ICONS } from '../components/Icon';
import ListRow from '../components/ListRow';
import Notice from '../components/Notice';
import PreferenceChoice from '../components/settings/PreferenceChoice';
import Row from '../components/Row';
import Section from '../components/Section';
import UnitsSection from '../components/settings/UnitsSection';
import WhoField from '../components/profile/WhoField';
import useOnboarding from '../hooks/useOnboarding';
import usePalette from '../hooks/usePalette';
import { space } from '../theme';

export default function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const { hairline } = usePalette();
  const { control, submit, problem, isStarting } = useOnboarding();

  return (
    <HeroPage
      icon={TYPE_ICONS.feed}
      title={t('appName')}
      message={t('onboarding.intro')}
      footer={
        <View style={[styles.footer, { borderColor: hairline }]}>
          {problem && (
            <View style={styles.problem}>
              <Notice role="alert" testID="start-problem" message={problem} />
            </View>
          )}
          <Button
            label={t('onboarding.start')}
            testID="start-log"
            busy={isStarting}
            onPress={submit}
          />
          <Row wrap style={styles.ways}>
            <Button
              variant="link"
              label={t('onboarding.haveCode')}
              testID="have-code"
              onPress={() => navigation.navigate('Join')}
              style={styles.way}
            />
            <Button
              variant="link"
              label={t('onboarding.haveLog')}
              testID="have-log"
              onPress={() => navigation.navigate('Email')}
              style={styles.way}
            />
          </Row>
        </View>
      }
    >
      <Section>
        <PreferenceChoice setting="language" />
        <ListRow
          icon="download-outline"
          title={t('import.fromFile')}
          testID="import-start"
          onPress={() => navigation.navigate('Import')}
        />
      </Section>
      <Card>
        <BabyFields control={control} />
        <WhoField control={control} />
      </Card>
      <UnitsSection except="temperature_unit" />
    </HeroPage>
  );
}

const styles = StyleSheet.create({
  // The line shows that the form goes on beneath the buttons.
  footer: {
    marginTop: -space.sm,
    marginHorizontal: -space.lg,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
  },
  ways: { columnGap: space.sm, rowGap: 0 },
  way: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 0 },
  problem: { marginBottom: space.sm },
});
