import { printToFileAsync } from 'expo-print';
import { shareFile } from './files';

/** Makes a PDF and opens the share sheet, which can print it, save it or send it. */
export async function printPage({ name, html }) {
  const { uri } = await printToFileAsync({ html });
  await shareFile({ name, uri, mimeType: 'application/pdf' });
}
