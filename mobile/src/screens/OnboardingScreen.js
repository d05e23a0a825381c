import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BabyFields from '../components/profile/BabyFields';
import Button from '../components/Button';
import Card from '../components/Card';
import { PaleCircle } from '../components/HeroPage';
import ListRow from '../components/ListRow';
import Notice from '../components/Notice';
import Page from '../components/Page';
import Welcome from '../components/profile/Welcome';
import Row from '../components/Row';
import Section from '../components/Section';
import UnitsSection from '../components/settings/UnitsSection';
import WhoField from '../components/profile/WhoField';
import useOnboarding, { forgetTyped } from '../hooks/useOnboarding';
import usePalette from '../hooks/usePalette';
import { space } from '../theme';

export default function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const { hairline } = usePalette();
  const { control, submit, problem, isStarting } = useOnboarding();
  useEffect(() => forgetTyped, []);

  return (
    <Page
      backdrop={<PaleCircle />}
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
      <Welcome />
      <Card style={styles.form}>
        <BabyFields control={control} />
        <WhoField control={control} />
      </Card>
      <Section>
        <ListRow
          icon="download-outline"
          title={t('import.fromFile')}
          testID="import-start"
          onPress={() => navigation.navigate('Import')}
        />
      </Section>
      <UnitsSection except="temperature_unit" />
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.sm, paddingVertical: space.md },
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
