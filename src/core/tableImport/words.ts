/** What a UTF-8 decoder makes of an accented letter in a legacy encoding. */
const REPLACEMENT_CHARACTER = '\ufffd';

/** Lower-case words without accents. `km/h` stays one word, and `fromKm` becomes two. */
export function splitWords(text: string): string[] {
  const normalizedText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2')
    .toLowerCase()
    .replace(/\b(km|mi|m)(?:\s*\/\s*|[ _.](?:per[ _])?)(hour|hr|h|s)\b/g, '$1/$2');
  return normalizedText.match(/[a-z\ufffd]+(?:\/(?:hour|hr|h|s)\b)?/g) ?? [];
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
