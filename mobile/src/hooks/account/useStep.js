import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import i18n from '../../i18n';
import { showFailure } from '../../stores/toast';

function logUnworded(error) {
  if (!i18n.exists(`errors.${error.code}`)) console.error(error);
}

/**
 * One account step as a mutation. `run(input)` starts it unless it is under way, so a bounced tap
 * does it once. A failure is a toast, unless the screen shows `error` in place and says `inline`.
 */
export default function useStep(mutationFn, { inline = false } = {}) {
  const isRunning = useRef(false);
  const { mutate, ...step } = useMutation({
    mutationFn,
    onError: (error) => (inline ? logUnworded(error) : showFailure(error)),
    onSettled: () => {
      isRunning.current = false;
    },
  });

  function run(input) {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input);
  }
  return { ...step, run };
}
