import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PreferenceChoice from '../settings/PreferenceChoice';
import ThemedText from '../ThemedText';

/** The head of the first screen. It is low, so that the whole form shows on a small phone. */
export default function Welcome() {
  const { t } = useTranslation();
  return (
    <View>
      <PreferenceChoice setting="language">
        <ThemedText role="heading" variant="title">
          {t('appName')}
        </ThemedText>
      </PreferenceChoice>
      <ThemedText variant="caption" tone="quiet">
        {t('onboarding.intro')}
      </ThemedText>
    </View>
  );
}
