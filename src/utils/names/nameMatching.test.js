import { buildMember } from '../../../dev/testing/builders';
import { findLinkSuggestions, matchesSearch } from './nameMatching';

function listSuggestedNames(entryNames, joinerFields) {
  const entries = entryNames.map((displayName) =>
    buildMember({ id: displayName, displayName, userId: null }),
  );
  const joiner = buildMember({ displayName: 'Ben Carter', ...joinerFields });
  return findLinkSuggestions([...entries, joiner]).map((pair) => pair.nameOnlyMember.displayName);
}

describe('findLinkSuggestions', () => {
  test.each([
    'BEN CARTER',
    'Bén Carter',
    'Carter, Ben',
    'Ben',
    'Ben C.',
    'Benjamin J Carter',
    'Dr Ben Carter',
  ])('suggests %s for Ben Carter', (name) => {
    expect(listSuggestedNames([name])).toEqual([name]);
  });

  test.each(['Ben Smith', 'Chloe Carter', 'Benedict', '🙂'])(
    'does not suggest %s for Ben Carter',
    (name) => {
      expect(listSuggestedNames([name])).toEqual([]);
    },
  );

  test('prefers an exact match to a partial one', () => {
    expect(listSuggestedNames(['Ben', 'Ben Carter'])).toEqual(['Ben Carter']);
  });

  test('suggests nothing when two entries match equally', () => {
    expect(listSuggestedNames(['Ben Carter', 'Ben Smith'], { displayName: 'Ben' })).toEqual([]);
  });

  test('ignores a joiner who is already linked', () => {
    expect(listSuggestedNames(['Ben'], { linked: true })).toEqual([]);
  });

  test('ignores a joiner who was removed', () => {
    expect(listSuggestedNames(['Ben'], { active: false })).toEqual([]);
  });
});

describe('matchesSearch', () => {
  test.each(['oneil', 'O’NEIL sio', 'bhan'])('finds Siobhán O’Neil by "%s"', (searchText) => {
    expect(matchesSearch("Siobhán O'Neil", searchText)).toBe(true);
  });

  test('requires every word of the search', () => {
    expect(matchesSearch('Ben Carter', 'ben smith')).toBe(false);
  });
});
