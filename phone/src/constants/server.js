import Constants from 'expo-constants';

export const SERVER_URL = new URL(Constants.expoConfig.extra.serverUrl).origin;
