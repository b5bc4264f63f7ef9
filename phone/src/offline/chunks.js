import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android cannot read back a value over about 2 MB, and a character can take three bytes. */
const CHUNK_LENGTH = 500_000;

/** A long text lies under `key#0`, `key#1` and on. Its own key holds their count, as `#2`. */
const chunkKeys = (key, head) =>
  Array.from(
    { length: head?.startsWith('#') ? Number(head.slice(1)) : 0 },
    (_, index) => `${key}#${index}`,
  );

export const isChunkKey = (key) => /#\d+$/.test(key);

function chunked([key, text]) {
  if (text.length <= CHUNK_LENGTH) return [[key, text]];
  const chunks = [];
  for (let start = 0; start < text.length; start += chunks.at(-1).length) {
    const splitsEmoji = text.codePointAt(start + CHUNK_LENGTH - 1) > 0xffff;
    chunks.push(text.slice(start, start + CHUNK_LENGTH - (splitsEmoji ? 1 : 0)));
  }
  return [...chunks.map((chunk, index) => [`${key}#${index}`, chunk]), [key, `#${chunks.length}`]];
}

const readPlain = async (keys) =>
  keys.length ? (await AsyncStorage.multiGet(keys)).map(([, text]) => text) : [];

export async function readChunked(keys) {
  const texts = await readPlain(keys);
  for (const [index, key] of keys.entries()) {
    const chunks = chunkKeys(key, texts[index]);
    if (chunks.length) texts[index] = (await readPlain(chunks)).join('');
  }
  return texts;
}

/** Writes `[key, text]` pairs. A null text removes its key, first, which makes room for the rest. */
export async function writeChunked(pairs) {
  const heads = await readPlain(pairs.map(([key]) => key));
  const stale = pairs.flatMap(([key, text], index) => [
    ...(text == null ? [key] : []),
    ...chunkKeys(key, heads[index]),
  ]);
  const fresh = pairs.filter(([, text]) => text != null).flatMap(chunked);
  if (stale.length) await AsyncStorage.multiRemove(stale);
  if (fresh.length) await AsyncStorage.multiSet(fresh);
}

export const fitsOneValue = (text) => (text?.length ?? 0) <= CHUNK_LENGTH;
