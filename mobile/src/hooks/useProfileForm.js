import { useForm } from 'react-hook-form';
import { editRecord } from '../db/edits';
import { editProfile } from '../db/profile';
import { currentMembers, findMember } from '../domain/members';
import { readProfile } from '../domain/profile';
import resolverFor from './resolverFor';
import useLeaveGuard from './useLeaveGuard';
import useLog from './useLog';
import useLogWrite from './useLogWrite';

const resolver = resolverFor(readProfile);

/** The baby's profile, and this parent's name and colour. They are saved on the phone, together. */
export default function useProfileForm() {
  const { baby, members, userId } = useLog();
  const write = useLogWrite();
  const me = findMember(members, userId);
  const { name, birth_date, sex } = baby;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name, birth_date, sex, displayName: me.display_name, colour: me.colour },
    resolver,
  });
  const { dirtyFields, isDirty, isSubmitting } = formState;
  const leave = useLeaveGuard(isDirty);

  async function save(values) {
    const touched = Object.entries(values).filter(([field]) => dirtyFields[field]);
    const { displayName, colour, ...changes } = Object.fromEntries(touched);
    const isSaved = await write(async (sql, now) => {
      await editRecord(sql, 'babies', baby.id, changes, now);
      await editProfile(sql, { displayName, colour }, now);
    });
    if (isSaved) leave();
  }

  return {
    control,
    isSaving: isSubmitting,
    submit: handleSubmit(save),
    takenColours: currentMembers(members)
      .filter((member) => member !== me)
      .map((member) => member.colour),
  };
}
