import { finishDeletion } from './clearing.js';
import { resumeJoin } from './joining.js';
import { fetchPreviousLog } from './previousLog.js';

/** The step that finishes each kind of saved intent. A question has none: the parent answers it. */
export const RESUMABLE = {
  join: resumeJoin,
  fetch_previous: fetchPreviousLog,
  delete_account: finishDeletion,
};
