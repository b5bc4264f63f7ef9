const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };
const NOT_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Text that stays text inside HTML or XML, in an element or a quoted attribute. */
export const escapeMarkup = (text) =>
  String(text)
    .replace(NOT_XML, '')
    .replace(/[&<>"']/g, (character) => ENTITIES[character]);

/** Lower case with no accents, for comparing names as people type them. */
export const foldText = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
