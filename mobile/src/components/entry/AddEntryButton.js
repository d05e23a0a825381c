import { descriptionOf, ENTRY_TYPES } from '@baby-log/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ask } from '../../stores/dialog';
import IconButton from '../IconButton';

/** A "+" that asks for a type, and opens the editor on a new entry of it. */
export default function AddEntryButton(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function add() {
    const type = await ask({
      icon: 'add',
      title: t('entry.add'),
      message: t('entry.addMessage'),
      choices: ENTRY_TYPES.map((id) => ({
        id,
        label: t(`types.${id}`),
        icon: descriptionOf({ type: id }).icon,
        testID: `add-${id}`,
      })),
    });
    if (type) navigation.navigate('Entry', { type });
  }

  return (
    <IconButton
      icon="add"
      tone="accent"
      label={t('entry.add')}
      testID="add-entry"
      onPress={add}
      {...props}
    />
  );
}
