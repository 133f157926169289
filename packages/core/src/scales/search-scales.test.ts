import { buildScale } from '../../test-support/builders';
import { BUILT_IN_SCALES } from './built-in-scales';
import { createScaleSearchIndex, searchScales } from './search-scales';

function searchScaleIds(query, { scales = BUILT_IN_SCALES, tradition = null } = {}) {
  return searchScales(createScaleSearchIndex(scales), { query, tradition }).map(({ id }) => id);
}

test.each([
  ['huseyni', 'Hüseyni'],
  ['karcigar', 'Karcığar'],
  ['KARCIĞAR', 'Karcigar'],
  ['musta’ar', "Musta'ar"],
  ['31tet', '31-TET'],
  ['31 tet', '31-TET'],
  [' rast  maqam ', 'Maqam Rast'],
])('the query %j matches the name %j', (query, name) => {
  expect(searchScaleIds(query, { scales: [buildScale({ id: 'match', name })] })).toEqual(['match']);
});

test('a query matches aliases', () => {
  expect(searchScaleIds('bhoop')).toContain('raga-bhupali');
});

test('a query matches traditions', () => {
  expect(searchScaleIds('xenharmonic')).toContain('31-tet-chromatic');
});

test('the tradition filter narrows the matches of a query', () => {
  expect(searchScaleIds('nikriz', { tradition: 'Turkish makam' })).toEqual(['makam-nikriz']);
});

test('regular expression syntax in a query is literal text', () => {
  expect(searchScaleIds('.*')).toEqual([]);
});
