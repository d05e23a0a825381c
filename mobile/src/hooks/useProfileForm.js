import { useTranslation } from 'react-i18next';
import { editRecord } from '../db/edits';
import { editProfile } from '../db/profile';
import { currentMembers, findMember } from '../domain/members';
import { readProfile } from '../domain/profile';
import useFormat from './useFormat';
import useLeaveGuard from './useLeaveGuard';
import useLog from './useLog';
import useLogWrite from './useLogWrite';
import useSharedForm from './useSharedForm';

function readTouched(typed, seen, now) {
  const { values, errors } = readProfile(typed, now);
  const touched = Object.entries(values).filter(([field]) => typed[field] !== seen[field]);
  return { values: Object.fromEntries(touched), errors };
}

/** The baby's profile, and this parent's name and colour. They are saved on the phone, together. */
export default function useProfileForm() {
  const { t } = useTranslation();
  const format = useFormat();
  const { baby, members, userId } = useLog();
  const write = useLogWrite();
  const me = findMember(members, userId);
  const { name, birth_date, sex, due_date } = baby;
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

  async function save(touched) {
    const agreed = await agreeOn(touched, describeStored);
    if (!agreed) return;
    const { displayName, colour, ...changes } = agreed;
    const isSaved = await write(async (sql, now) => {
      await editRecord(sql, 'babies', baby.id, changes, now);
      await editProfile(sql, { displayName, colour }, now);
    });
    if (isSaved) leave();
  }

  return {
    control: form.control,
    isSaving: form.formState.isSubmitting,
    submit: form.handleSubmit(save),
    takenColours: currentMembers(members)
      .filter((member) => member !== me)
      .map((member) => member.colour),
  };
}
