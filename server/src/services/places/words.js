import { foldText } from '#core';
import { readTable } from '../maps/tables.js';

const SHORT_FORMS = new Map(Object.entries(readTable('placeNames').shortForms));
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

export const splitWords = (text) =>
  foldText(text)
    .replace(/['’`]/g, '')
    .replace(/\b(\p{L}\.)+\p{L}\b/gu, (initials) => initials.replaceAll('.', ''))
    .match(/[\p{L}\p{N}]+/gu) ?? [];

export const spellOut = (words) =>
  words.flatMap((word) => SHORT_FORMS.get(word)?.split(' ') ?? word);

export const wordsOf = (text) => spellOut(splitWords(text));

/** Everything one slip away from a word: a letter dropped, added, changed or swapped with the next. */
export function slipsOf(word) {
  const slips = [];
  for (let at = 0; at <= word.length; at += 1) {
    const [head, tail, rest] = [word.slice(0, at), word.slice(at), word.slice(at + 1)];
    if (tail) slips.push(head + rest);
    if (rest) slips.push(head + rest[0] + tail[0] + rest.slice(1));
    for (const letter of LETTERS) slips.push(head + letter + tail, head + letter + rest);
  }
  return slips;
}

/** The words with one space more or one fewer. */
export function respacingsOf(words) {
  const text = words.join(' ');
  return Array.from({ length: text.length - 1 }, (_, index) => {
    const [head, tail] = [text.slice(0, index + 1), text.slice(index + 1)];
    return wordsOf(tail[0] === ' ' ? head + tail.slice(1) : `${head} ${tail}`);
  });
}
