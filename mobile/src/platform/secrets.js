import * as SecureStore from 'expo-secure-store';

/** A part of the keychain: the app's own, unless `place` names a service and an access group. */
export function secretsIn(place) {
  // Readable while the phone is locked, for a push from the background, and never in a backup.
  const options = { ...place, keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    get: (key) => SecureStore.getItemAsync(key, options),
    set: (key, value) => SecureStore.setItemAsync(key, value, options),
    remove: (key) => SecureStore.deleteItemAsync(key, options),
  };
}

export default secretsIn();
