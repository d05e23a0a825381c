import { useTranslation } from 'react-i18next';
import useChildActions from '../../hooks/useChildActions';
import ListRow from '../ListRow';
import Section from '../Section';

export default function ChildActions({ child, onDeleted }) {
  const { t } = useTranslation();
  const { isDeletable, bringBack, putAway, remove } = useChildActions(child, onDeleted);
  return (
    <Section>
      {child.put_away ? (
        <ListRow
          icon="arrow-undo-outline"
          title={t('children.bringBack')}
          testID="bring-back-child"
          onPress={bringBack}
        />
      ) : (
        <ListRow
          icon="archive-outline"
          title={t('children.putAway')}
          detail={t('children.putAwayDetail')}
          testID="put-away-child"
          onPress={putAway}
        />
      )}
      {isDeletable && (
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('children.delete')}
          testID="delete-child"
          onPress={remove}
        />
      )}
    </Section>
  );
}
