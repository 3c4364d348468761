const KANA_DISTANCE = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);
const SENTENCES = /[^\n。！？!?.]+[。！？!?.]*/g;

/** Ignores case, width and accents, and whether a word is in hiragana or katakana. */
const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KANA_DISTANCE));

/** Folds each record's text once, so that each keystroke of a search only compares. */
export const indexRecords = (records, textsOf) =>
  records.map((record) => {
    const text = textsOf(record).join('\n');
    return { record, text, folded: fold(text) };
  });

const wordsOf = (query) => fold(query).split(/\s+/).filter(Boolean);

/** The items of an index that hold every word of `query`. */
export function searchIndex(index, query) {
  const words = wordsOf(query);
  if (words.length === 0) return [];
  return index.filter(({ folded }) => words.every((word) => folded.includes(word)));
}

/** The sentence that shows why an item was found. */
export function excerptOf({ text }, query) {
  const [word] = wordsOf(query);
  return (text.match(SENTENCES)?.find((sentence) => fold(sentence).includes(word)) ?? text).trim();
}
