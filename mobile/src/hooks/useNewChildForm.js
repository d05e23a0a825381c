import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addChild } from '../db/children';
import { readChild } from '../domain/profile';
import { showToast } from '../stores/toast';
import resolverFor from './resolverFor';
import useLeaveGuard from './useLeaveGuard';
import useLog from './useLog';
import useLogWrite from './useLogWrite';

const EMPTY = { name: '', birth_date: '', sex: null, due_date: null };

export const sayAdded = ({ name }, t) => showToast({ message: t('children.added', { name }) });

/** The form that adds a child to the log. */
export default function useNewChildForm() {
  const { t } = useTranslation();
  const write = useLogWrite();
  const children = useLog()?.children;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: EMPTY,
    resolver: resolverFor((form, now) => readChild(form, now, children)),
  });
  const leave = useLeaveGuard(formState.isDirty);
  // Stays set while the screen slides away.
  const [isSaving, setSaving] = useState(false);

  async function add(profile) {
    setSaving(true);
    if (!(await write((sql, now) => addChild(sql, profile, now)))) return setSaving(false);
    sayAdded(profile, t);
    return leave();
  }

  return { control, isSaving, submit: handleSubmit(add) };
}
