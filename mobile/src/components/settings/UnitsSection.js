import { useTranslation } from 'react-i18next';
import { UNIT_CHOICES } from '../../domain/units';
import PreferenceChoice from './PreferenceChoice';
import Section from '../Section';

/** Each unit setting, `except` one that is not worth asking about yet. */
export default function UnitsSection({ except }) {
  const { t } = useTranslation();
  const settings = Object.keys(UNIT_CHOICES).filter((setting) => setting !== except);
  return (
    <Section title={t('preferences.units')}>
      {settings.map((setting) => (
        <PreferenceChoice key={setting} setting={setting} />
      ))}
    </Section>
  );
}
