import { getDocumentAsync } from 'expo-document-picker';
import text from '../i18n';
import { readPicked } from './fileAccess';

export { shareFile, shareTextFile } from './fileAccess';

/** Lets the driver choose a file. Resolves to `{ name, text }`, or null if they chose none. */
export async function pickTextFile({ maxBytes }) {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [picked] = assets;
  if (picked.size > maxBytes) throw new Error(text.common.fileTooLarge(picked.name, maxBytes));
  return { name: picked.name, text: await readPicked(picked) };
}
