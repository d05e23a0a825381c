/** expo-secure-store's items, each under "<access group> <service> <key>". */
export const keychain = new Map();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

const nameOf = (key, { accessGroup = 'private', keychainService = 'app' }) =>
  `${accessGroup} ${keychainService} ${key}`;

export const getItemAsync = async (key, options) => keychain.get(nameOf(key, options)) ?? null;

export const setItemAsync = async (key, value, options) =>
  void keychain.set(nameOf(key, options), value);

export const deleteItemAsync = async (key, options) => void keychain.delete(nameOf(key, options));
