import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '#core';

/** Saves an extract in `folder`, and resolves to its path. */
export async function downloadExtract(url, folder, { signal, onProgress }) {
  const file = join(folder, 'download.osm.pbf');
  try {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`the server answered ${response.status}`);
    const size = Number(response.headers.get('Content-Length')) || Infinity;
    let received = 0;
    const count = async function* (chunks) {
      for await (const chunk of chunks) {
        onProgress((received += chunk.length) / size);
        yield chunk;
      }
    };
    await pipeline(response.body, count, createWriteStream(file));
    return file;
  } catch (error) {
    throw new Refusal(
      'no_download',
      `${url} could not be downloaded: ${error.cause?.message || error.message}. ` +
        'Try again, or fetch it another way and give this command the file.',
    );
  }
}
