import { buildDegree, buildScale } from '../../test-support/builders';
import { buildDraft } from '../../test-support/galaxy';
import { getBuiltInScale } from '../scales/built-in-scales';
import { ROOT_DEGREE } from '../scales/degrees';
import { replaceScalePitches } from '../scales/scale-pitches';
import {
  clearDraftDegrees,
  createDraftFromScale,
  hasUnsavedChanges,
  toggleDraftDegree,
} from './draft-operations';
import { EMPTY_DRAFT } from './draft-schema';

const FIFTH = buildDegree([3, 2]);
const TRITAVE_SCALE = buildScale({
  degrees: [ROOT_DEGREE, buildDegree(350), { ...FIFTH, label: 'Pa' }],
  period: [3, 1],
});

test('a new degree is inserted in order of cents', () => {
  const draft = toggleDraftDegree(buildDraft({ pitches: [200, 900] }), FIFTH, null);

  expect(draft.degrees.map((degree) => Math.round(degree.cents))).toEqual([0, 200, 702, 900]);
});

test('toggling an existing degree removes it', () => {
  expect(toggleDraftDegree(buildDraft({ pitches: [[3, 2]] }), FIFTH, null)).toEqual(EMPTY_DRAFT);
});

test('the root cannot be removed', () => {
  expect(toggleDraftDegree(EMPTY_DRAFT, ROOT_DEGREE, null)).toBe(EMPTY_DRAFT);
});

test('a 73rd degree is refused', () => {
  const draft = createDraftFromScale(getBuiltInScale('72-tet-chromatic'));

  expect(() => toggleDraftDegree(draft, FIFTH, null)).toThrow(
    expect.objectContaining({ code: 'tooManyDegrees', values: { maxDegreeCount: 72 } }),
  );
});

test.each([[[3, 2]], [[7, 4]]])('the ratio %j is refused under a period of 3/2', (ratio) => {
  const draft = buildDraft({ pitches: [], period: [3, 2] });

  expect(() => toggleDraftDegree(draft, buildDegree(ratio), null)).toThrow(
    expect.objectContaining({ code: 'degreeOutsidePeriod' }),
  );
});

test('a draft keeps the cents degrees, labels and period of its scale', () => {
  const draft = createDraftFromScale(TRITAVE_SCALE);

  expect(replaceScalePitches(buildScale(), draft)).toEqual(TRITAVE_SCALE);
});

test('a period in cents replaces the period ratio of a scale', () => {
  const scale = replaceScalePitches(TRITAVE_SCALE, buildDraft({ period: 1210 }));

  expect(scale).not.toHaveProperty('periodRatio');
});

test('a degree that is removed and added again gets its label back', () => {
  const loadedDraft = createDraftFromScale(TRITAVE_SCALE);
  const reducedDraft = toggleDraftDegree(loadedDraft, FIFTH, TRITAVE_SCALE);

  expect(toggleDraftDegree(reducedDraft, FIFTH, TRITAVE_SCALE)).toEqual(loadedDraft);
});

test('clearing keeps the root, the period and the source scale', () => {
  const draft = createDraftFromScale(TRITAVE_SCALE);

  expect(clearDraftDegrees(draft)).toEqual({ ...draft, degrees: [ROOT_DEGREE] });
});

test('clearing a draft whose source scale was deleted returns to the octave', () => {
  expect(clearDraftDegrees(buildDraft({ period: [3, 1] }))).toEqual(EMPTY_DRAFT);
});

test.each([
  ['an empty new scale', EMPTY_DRAFT, null, false],
  ['a new scale with a degree', buildDraft(), null, true],
  ['an unchanged edit', createDraftFromScale(TRITAVE_SCALE), TRITAVE_SCALE, false],
  ['a changed edit', clearDraftDegrees(createDraftFromScale(TRITAVE_SCALE)), TRITAVE_SCALE, true],
])('hasUnsavedChanges for %s', (_description, draft, sourceScale, expected) => {
  expect(hasUnsavedChanges(draft, sourceScale)).toBe(expected);
});
