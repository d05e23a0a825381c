import { create } from 'zustand';

export const useDialog = create(() => ({ question: null }));

/**
 * Asks in the app's own dialog, since the web build has no `Alert`. Each of `choices` is
 * `{ id, label, variant?, icon?, testID? }`, beside a Cancel that `cancelLabel` renames.
 * Equal options go in `rows`, each `{ id, title, icon, tone, testID }`.
 * What is too long for a centred `message` goes in `points`, a sentence each.
 * Resolves with the chosen id, or with nothing.
 */
export function ask(question) {
  useDialog.getState().question?.answer();
  return new Promise((resolve) => {
    const answer = (id) => {
      useDialog.setState({ question: null });
      resolve(id);
    };
    useDialog.setState({ question: { ...question, answer } });
  });
}

/** Asks before one `action`, drawn in red unless `variant` says otherwise. */
export async function confirm({ action, variant = 'danger', ...question }) {
  return (
    (await ask({ ...question, choices: [{ id: 'confirm', label: action, variant }] })) === 'confirm'
  );
}
