import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AccountSection from '../components/account/AccountSection';
import ExitSection from '../components/account/ExitSection';
import ChildrenSection from '../components/settings/ChildrenSection';
import ExportRow from '../components/settings/ExportRow';
import Header from '../components/Header';
import TimerChoice from '../components/home/TimerChoice';
import ListRow from '../components/ListRow';
import Page from '../components/Page';
import PreferenceChoice from '../components/settings/PreferenceChoice';
import Section from '../components/Section';
import Segments from '../components/Segments';
import SyncRow from '../components/status/SyncRow';
import StepsSection from '../components/steps/StepsSection';
import ThemedText from '../components/ThemedText';
import UnitsSection from '../components/settings/UnitsSection';
import useLog from '../hooks/useLog';
import { THEMES, useSettings } from '../stores/settings';
import { space } from '../theme';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const baby = useLog()?.baby;
  const theme = useSettings((settings) => settings.theme);
  // Signing out clears the log a moment before this screen goes.
  if (!baby) return null;

  return (
    <Page header={<Header title={t('tabs.settings')} />}>
      <ChildrenSection>
        <SyncRow />
      </ChildrenSection>
      <AccountSection />
      <Section title={t('settings.display')}>
        <PreferenceChoice setting="language" />
        <View style={styles.theme}>
          <ThemedText variant="strong">{t('settings.theme')}</ThemedText>
          <Segments
            label={t('settings.theme')}
            options={THEMES.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
              testID: `theme-${value}`,
            }))}
            value={theme}
            onChange={(value) => useSettings.setState({ theme: value })}
          />
        </View>
      </Section>
      <Section title={t('settings.logging')}>
        <TimerChoice />
      </Section>
      <UnitsSection />
      <Section>
        <ListRow
          icon="download-outline"
          title={t('import.fromFile')}
          detail={t('import.fromFileDetail')}
          testID="import-open"
          onPress={() => navigation.navigate('Import')}
        />
      </Section>
      <StepsSection />
      <Section title={t('settings.export')}>
        <ExportRow kind="entries" />
        <ExportRow kind="measurements" />
      </Section>
      <ExitSection />
    </Page>
  );
}

const styles = StyleSheet.create({
  theme: { paddingVertical: space.md, gap: space.sm },
});
