import Constants from 'expo-constants';

export const serverUrl = Constants.expoConfig.extra.serverUrl;
