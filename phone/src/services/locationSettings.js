import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

export const openLocationSettings = (obstacle) =>
  obstacle === 'off' && Platform.OS === 'android'
    ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : openSettings();
