import Constants from 'expo-constants';

export const APP_SCHEME = Constants.expoConfig.scheme[0];
export const APP_LINK_PREFIX = `${APP_SCHEME}://`;
