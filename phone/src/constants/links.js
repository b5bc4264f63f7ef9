import Constants from 'expo-constants';

export const APP_LINK_PREFIX = `${Constants.expoConfig.scheme[0]}://`;
