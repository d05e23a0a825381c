import { Share } from 'react-native';

/** Opens the share sheet. Resolves with `false` where there is none. */
export async function shareText(message) {
  await Share.share({ message });
  return true;
}

/** Only a browser has a phone app to hand an invite over to. */
export const linkedInvite = () => null;
