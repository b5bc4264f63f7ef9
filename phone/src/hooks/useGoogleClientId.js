import Constants from 'expo-constants';
import { Platform } from 'react-native';

export default function useGoogleClientId() {
  return Constants.expoConfig.extra.googleClientIds[Platform.OS];
}
