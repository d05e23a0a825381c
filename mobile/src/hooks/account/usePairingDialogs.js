import { useTranslation } from 'react-i18next';
import { pairChildren } from '../../domain/pairing';
import { ask } from '../../stores/dialog';
import useFormat from '../useFormat';
import useLog from '../useLog';

const ANOTHER = 'another';

/**
 * Gives `askForPairing(own)`, which asks about each of these children who is not plainly one of the
 * log's. It resolves to the pairing, or to nothing if the parent cancels.
 */
export default function usePairingDialogs() {
  const { t } = useTranslation();
  const format = useFormat();
  const log = useLog();
  const bornOf = ({ name, birth_date }) => ({ baby: name, born: format.date(birth_date) });

  return async (own) => {
    const { pairing, unsure, free, isOneToOne } = pairChildren(own, log.children);
    for (const child of isOneToOne ? [] : unsure) {
      const left = free.filter(({ id }) => !Object.values(pairing).includes(id));
      if (left.length === 0) break;
      const answer = await ask({
        icon: 'people-outline',
        title: t('merge.children.which', bornOf(child)),
        choices: [
          ...left.map((other) => ({
            id: other.id,
            label: t('merge.children.born', bornOf(other)),
            variant: 'outline',
          })),
          { id: ANOTHER, label: t('merge.children.asAnother'), variant: 'outline' },
        ],
      });
      if (!answer) return undefined;
      if (answer !== ANOTHER) pairing[child.id] = answer;
    }
    return pairing;
  };
}
