import { useForm } from 'react-hook-form';
import { editRecord } from '../db/edits';
import { currentMembers, findMember } from '../domain/members';
import { readProfile } from '../domain/profile';
import { showFailure } from '../stores/toast';
import resolverFor from './resolverFor';
import useLeaveGuard from './useLeaveGuard';
import useLog from './useLog';
import useLogWrite from './useLogWrite';
import usePhone from './usePhone';

const resolver = resolverFor(readProfile);

/** The baby's profile, which saves offline, and this parent's name and colour, which may not. */
export default function useProfileForm() {
  const { account } = usePhone();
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
    if (!(await write((sql, now) => editRecord(sql, 'babies', baby.id, changes, now)))) return;
    try {
      if (dirtyFields.displayName || colour) await account.updateProfile({ displayName, colour });
      leave();
    } catch (error) {
      showFailure(error);
    }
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
