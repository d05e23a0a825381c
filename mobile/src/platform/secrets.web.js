import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no keychain: the token is kept with the site's other storage.
export default {
  get: (key) => AsyncStorage.getItem(`secret.${key}`),
  set: (key, value) => AsyncStorage.setItem(`secret.${key}`, value),
  remove: (key) => AsyncStorage.removeItem(`secret.${key}`),
};
