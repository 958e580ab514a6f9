/** What a UTF-8 decoder makes of an accented letter in a legacy encoding. */
const REPLACEMENT_CHARACTER = '\ufffd';

const DOTTED_ABBREVIATION = /\b(?:[a-z]\.)+[a-z]\b/g;
const PER_HOUR =
  /(?:\s*\/\s*|[ _](?:per|por|par|pro)[ _]| all')(?:hour|hora|ora|heure|stunde|std|hr|h)\b/g;

/**
 * Lower-case words without accents. `km per hour` becomes `km/h`, `P.K.` becomes `pk`, `Ø` becomes
 * `average`, and `fromKm` becomes two words.
 */
export function splitWords(text: string): string[] {
  const normalizedText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[ø⌀∅]/g, ' average ')
    .replace(DOTTED_ABBREVIATION, (abbreviation) => abbreviation.replace(/\./g, ''))
    .replace(PER_HOUR, '/h')
    .replace(/\b(km|mi|m)(?:\s*\/\s*|[ _.](?:per[ _])?)(?:(h)(?:our|r)?|(s))\b/g, '$1/$2$3');
  return normalizedText.match(/[a-z\ufffd]+(?:\/[hs]\b)?/g) ?? [];
}

function isMisdecodedForm(word: string, knownWord: string): boolean {
  return (
    word.length === knownWord.length &&
    [...knownWord].every((letter, index) =>
      word[index] === REPLACEMENT_CHARACTER ? 'aeiouc'.includes(letter) : word[index] === letter,
    )
  );
}

/** Returns a test for membership in `wordList`, which is separated by white space. */
export function createWordMatcher(wordList: string): (word: string) => boolean {
  const knownWords = new Set(wordList.split(/\s+/));
  return (word) => {
    if (!word.includes(REPLACEMENT_CHARACTER)) return knownWords.has(word);
    return [...knownWords].some((knownWord) => isMisdecodedForm(word, knownWord));
  };
}
