import { setStringAsync } from 'expo-clipboard';
import { shareText } from '../platform/invites';
import { showToast } from './toast';

export async function copyText(text) {
  if (!(await setStringAsync(text))) throw Object.assign(new Error(), { code: 'not_copied' });
}

/** Opens the share sheet. A browser that has none copies the text, and says `copiedMessage`. */
export async function sendText(text, copiedMessage) {
  if (await shareText(text)) return;
  await copyText(text);
  showToast({ message: copiedMessage });
}
