import { Share } from 'react-native';

export const HAS_SHARE_SHEET = true;

/** Resolves to whether it was sent. Android does not tell, and always says so. */
export const shareText = async (message) =>
  (await Share.share({ message })).action === Share.sharedAction;
