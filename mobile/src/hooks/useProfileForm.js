import { LIMITS } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { addChild } from '../db/children';
import { editRecord } from '../db/edits';
import { editProfile } from '../db/account/profile';
import { currentMembers, findMember } from '../domain/members';
import { readProfile } from '../domain/profile';
import { ask } from '../stores/dialog';
import useFormat from './useFormat';
import useLeaveGuard from './useLeaveGuard';
import useLog from './useLog';
import useLogWrite from './useLogWrite';
import { sayAdded } from './useNewChildForm';
import useSharedForm from './useSharedForm';

function readTouched(typed, seen, now) {
  const { values, errors } = readProfile(typed, now);
  const touched = Object.entries(values).filter(([field]) => typed[field] !== seen[field]);
  return { values: Object.fromEntries(touched), errors };
}

/** A `child`'s profile, and this parent's name and colour. They are saved on the phone, together. */
export default function useProfileForm(child) {
  const { t } = useTranslation();
  const format = useFormat();
  const { children, members, userId } = useLog();
  const write = useLogWrite();
  const me = findMember(members, userId);
  const { name, birth_date, sex, due_date } = child;
  const { form, isDirty, agreeOn } = useSharedForm(
    { name, birth_date, sex, due_date, displayName: me.display_name, colour: me.colour },
    readTouched,
  );
  const leave = useLeaveGuard(isDirty);

  const describeStored = (field) =>
    ({
      name: [t('profile.name'), name],
      birth_date: [t('profile.birthDate'), format.date(birth_date)],
      sex: [t('profile.sex'), t(`profile.sexes.${sex}`)],
      due_date: [t('profile.dueDate'), due_date && format.date(due_date)],
      displayName: [t('profile.you'), format.memberName(me)],
      colour: [t('profile.colour'), t(`members.colours.${me.colour}`)],
    })[field];

  /** Another name and another birth date are probably a sibling, who would get this child's history. */
  async function askWhose(changes) {
    if (!changes.name || !changes.birth_date || children.length >= LIMITS.children) return 'same';
    return ask({
      icon: 'people-outline',
      title: t('children.anotherTitle'),
      message: t('children.anotherMessage', { name }),
      choices: [
        { id: 'add-child', label: t('children.addInstead') },
        { id: 'same', label: t('children.correct'), variant: 'outline' },
      ],
      cancelLabel: t('common.keepEditing'),
    });
  }

  async function save(touched) {
    const whose = await askWhose(touched);
    const isAdding = whose === 'add-child';
    const agreed = isAdding ? touched : whose && (await agreeOn(touched, describeStored));
    if (!agreed) return;
    const { displayName, colour, ...changes } = agreed;
    const isSaved = await write(async (sql, now) => {
      if (isAdding) await addChild(sql, { sex: form.getValues('sex'), ...changes }, now);
      // If the partner deleted the child meanwhile, this edit is the later word.
      else if (Object.keys(changes).length > 0)
        await editRecord(sql, 'babies', child.id, { ...changes, deleted: false }, now);
      await editProfile(sql, { displayName, colour }, now);
    });
    if (isSaved && isAdding) sayAdded(changes, t);
    if (isSaved) leave();
  }

  return {
    control: form.control,
    hasSiblings: children.length > 1,
    leave,
    isSaving: form.formState.isSubmitting,
    submit: form.handleSubmit(save),
    takenColours: currentMembers(members)
      .filter((member) => member !== me)
      .map((member) => member.colour),
  };
}
