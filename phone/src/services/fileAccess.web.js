const DOWNLOAD_START_MS = 60_000;

export const readPicked = (picked) => picked.file.text();

export async function shareFile({ name, uri }) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export function shareTextFile({ name, text, mimeType }) {
  const uri = URL.createObjectURL(new Blob([text], { type: mimeType }));
  setTimeout(() => URL.revokeObjectURL(uri), DOWNLOAD_START_MS);
  return shareFile({ name, uri });
}
