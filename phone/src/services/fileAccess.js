import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const readPicked = (picked) => new File(picked.uri).text();

export const shareFile = ({ name, uri, mimeType }) =>
  shareAsync(uri, { mimeType, dialogTitle: name });

export function shareTextFile({ name, text, mimeType }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return shareFile({ name, uri: file.uri, mimeType });
}
