import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BabyFields from '../components/BabyFields';
import Button from '../components/Button';
import Card from '../components/Card';
import HeroPage from '../components/HeroPage';
import { TYPE_ICONS } from '../components/Icon';
import Notice from '../components/Notice';
import PreferenceChoice from '../components/PreferenceChoice';
import Section from '../components/Section';
import UnitsSection from '../components/UnitsSection';
import WhoField from '../components/WhoField';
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
          <Button
            variant="link"
            label={t('onboarding.haveCode')}
            testID="have-code"
            onPress={() => navigation.navigate('Join')}
          />
        </View>
      }
    >
      <Section>
        <PreferenceChoice setting="language" />
      </Section>
      <Card>
        <BabyFields control={control} />
        <WhoField control={control} />
      </Card>
      <UnitsSection except="temperature_unit" />
      <Button
        variant="outline"
        label={t('onboarding.haveLog')}
        testID="have-log"
        onPress={() => navigation.navigate('Email')}
      />
      <Button
        variant="link"
        label={t('import.fromFile')}
        testID="import-start"
        onPress={() => navigation.navigate('Import')}
      />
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
  problem: { marginBottom: space.sm },
});
