import { foldText } from '#core';
import { readTable } from '../maps/tables.js';

const SHORT_FORMS = new Map(Object.entries(readTable('placeNames').shortForms));

export const splitWords = (text) =>
  foldText(text)
    .replace(/['’`]/g, '')
    .replace(/\b(\p{L}\.)+\p{L}\b/gu, (initials) => initials.replaceAll('.', ''))
    .match(/[\p{L}\p{N}]+/gu) ?? [];

export const spellOut = (words) =>
  words.flatMap((word) => SHORT_FORMS.get(word)?.split(' ') ?? word);

export const wordsOf = (text) => spellOut(splitWords(text));

/** The words with one space more or one fewer. */
export function respacingsOf(words) {
  const text = words.join(' ');
  return Array.from({ length: text.length - 1 }, (_, index) => {
    const [head, tail] = [text.slice(0, index + 1), text.slice(index + 1)];
    return spellOut((tail[0] === ' ' ? head + tail.slice(1) : `${head} ${tail}`).split(/ +/));
  });
}
