import { splitByMatches } from './splitByMatches';

function findMatches(text: string, term: string): string[] {
  return splitByMatches(text, term)
    .filter(segment => segment.isMatch)
    .map(segment => segment.text);
}

it('keeps the text around a match', () => {
  expect(splitByMatches('Cat6A patch cord', 'patch')).toEqual([
    { text: 'Cat6A ', isMatch: false },
    { text: 'patch', isMatch: true },
    { text: ' cord', isMatch: false },
  ]);
});

it('ignores case and punctuation', () => {
  expect(findMatches('C9300-48P · Cisco', 'c930048p')).toEqual(['C9300-48P']);
});

it('matches words in any order', () => {
  expect(findMatches('Cisco Catalyst 9300', '9300 cisco')).toEqual(['Cisco', '9300']);
});

it('prefers the longer of two words that start alike', () => {
  expect(findMatches('Catalyst', 'cat catalyst')).toEqual(['Catalyst']);
});

it.each(['', '  ', '(.*', '\\[^$'])('matches nothing for the term "%s"', term => {
  expect(findMatches('SFP+ (10G)', term)).toEqual([]);
});
