import { LIMITS } from '@baby-log/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useChildList from '../../hooks/useChildList';
import useFormat from '../../hooks/useFormat';
import ListRow from '../ListRow';
import Section from '../Section';
import PartnerBehindNotice from './PartnerBehindNotice';

/** A row for each child of the log and one that adds another, above any further `rows`. */
export default function ChildrenSection({ children: rows }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const children = useChildList();

  function describe({ birth_date, put_away, isHeldBack }) {
    const born = t(put_away ? 'children.away' : 'settings.profile', {
      date: format.date(birth_date),
    });
    return isHeldBack ? `${born}\n${t('children.serverBehind')}` : born;
  }

  return (
    <>
      <PartnerBehindNotice />
      <Section>
        {children.map((child, at) => (
          <ListRow
            key={child.id}
            icon={child.put_away ? 'archive-outline' : 'happy-outline'}
            title={child.name}
            detail={describe(child)}
            testID={child.isShown ? 'settings-profile' : `settings-child-${at}`}
            onPress={() => navigation.navigate('Profile', { id: child.id })}
          />
        ))}
        {children.length < LIMITS.children && (
          <ListRow
            icon="add"
            title={t('children.add')}
            testID="add-child"
            onPress={() => navigation.navigate('Profile', { isNew: true })}
          />
        )}
        {rows}
      </Section>
    </>
  );
}
