import { useTranslation } from 'react-i18next';
import { makeOneChild } from '../db/children';
import { childAddedTwice } from '../domain/children';
import { confirm } from '../stores/dialog';
import useLog from './useLog';
import useLogWrite from './useLogWrite';

/** The `name` of a child who has two profiles, if there is one, and `makeOne`, which asks first. */
export default function useAddedTwice() {
  const { t } = useTranslation();
  const write = useLogWrite();
  const pair = childAddedTwice(useLog().children);
  const name = pair?.[0].name;

  async function makeOne() {
    const isWanted = await confirm({
      icon: 'people-outline',
      title: t('home.children.makeOneTitle'),
      message: t('home.children.makeOneMessage', { name }),
      action: t('home.children.makeOne'),
    });
    if (isWanted) await write((sql, now) => makeOneChild(sql, pair, now));
  }

  return { name, makeOne };
}
