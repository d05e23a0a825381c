import { useTranslation } from 'react-i18next';
import { UNIT_CHOICES } from '../domain/units';
import PreferenceChoice from './PreferenceChoice';
import Section from './Section';

export default function UnitsSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('preferences.units')}>
      {Object.keys(UNIT_CHOICES).map((setting) => (
        <PreferenceChoice key={setting} setting={setting} />
      ))}
    </Section>
  );
}
