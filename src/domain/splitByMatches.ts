interface TextSegment {
  text: string;
  isMatch: boolean;
}

const PUNCTUATION = '[!-/:-@[-`{-~]';

// Search ignores punctuation, so "c930048p" has to match "C9300-48P".
function createWordPattern(word: string): string {
  const characters = Array.from(word.replace(new RegExp(PUNCTUATION, 'g'), ''));
  return characters.join(`${PUNCTUATION}*`);
}

/** Splits `text` into the parts that match a word of the search `term` and the parts between. */
export function splitByMatches(text: string, term: string): TextSegment[] {
  const patterns = term
    .split(/\s+/)
    .map(createWordPattern)
    .filter(pattern => pattern !== '')
    .sort((first, second) => second.length - first.length);
  if (patterns.length === 0) {
    return [{ text, isMatch: false }];
  }
  // With one capturing group, split puts the matches at the odd indexes.
  return text
    .split(new RegExp(`(${patterns.join('|')})`, 'i'))
    .map((segment, index) => ({ text: segment, isMatch: index % 2 === 1 }))
    .filter(segment => segment.text !== '');
}
