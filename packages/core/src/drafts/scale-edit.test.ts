import { buildPattern, buildScale, buildStudioData } from '../../test-support/builders';
import { setTuningOverride } from '../studio/settings-operations';
import { clearDraftDegrees, createDraftFromScale } from './draft-operations';
import { applyScaleEdit } from './scale-edit';

const SCALE = buildScale({ pitches: [400, 700] });
const EXTENDED_SCALE = buildScale({ pitches: [200, 400, 700] });
const PATTERN = buildPattern({ name: 'Riff', scaleId: SCALE.id, notes: [2] });
const OTHER_PATTERN = buildPattern({ id: 'other', notes: [2] });
const DATA = buildStudioData({ scales: [SCALE], patterns: [PATTERN, OTHER_PATTERN] });

test('the edited scale replaces the stored one', () => {
  const { data } = applyScaleEdit(DATA, EXTENDED_SCALE);

  expect([...data.userScales.values()]).toEqual([EXTENDED_SCALE]);
});

test('a pattern of the scale is remapped', () => {
  const { data } = applyScaleEdit(DATA, EXTENDED_SCALE);

  expect(data.patterns.get(PATTERN.id).steps[0].degree).toBe(3);
});

test('a pattern of another scale is untouched', () => {
  const { data } = applyScaleEdit(DATA, EXTENDED_SCALE);

  expect(data.patterns.get(OTHER_PATTERN.id)).toBe(OTHER_PATTERN);
});

test('an edit that changes only updatedAt changes no data', () => {
  const { data } = applyScaleEdit(DATA, { ...SCALE, updatedAt: '2030-01-01T00:00:00.000Z' });

  expect(data).toBe(DATA);
});

test('removing a degree in use reports the pattern', () => {
  const result = applyScaleEdit(DATA, buildScale({ pitches: [400] }));

  expect(result.conflict).toEqual({ reason: 'removedNotes', patternNames: ['Riff'] });
});

test('removing an unused degree reports no pattern', () => {
  const result = applyScaleEdit(DATA, buildScale({ pitches: [700] }));

  expect(result.conflict).toBeNull();
});

test('a degree that makes Auto leave 12-TET reports the pattern', () => {
  const result = applyScaleEdit(DATA, buildScale({ pitches: [350, 400, 700] }));

  expect(result.conflict).toEqual({ reason: 'changedTuning', patternNames: ['Riff'] });
});

test('a tuning change that moves a note by less than 0.5 cent reports no pattern', () => {
  const pitches = [
    [5, 4],
    [3, 2],
    [7, 4],
  ];
  const data = buildStudioData({ scales: [buildScale({ pitches })], patterns: [PATTERN] });

  // JI becomes 53-TET, whose fifth is 0.07 cent below 3/2.
  const result = applyScaleEdit(data, buildScale({ pitches: [...pitches, 1110] }));

  expect(result.conflict).toBeNull();
});

test('under a manual tuning an added degree reports no pattern', () => {
  const data = setTuningOverride(DATA, '31tet');

  expect(applyScaleEdit(data, buildScale({ pitches: [350, 400, 700] })).conflict).toBeNull();
});

test('keepsIndicesWhenSameCount leaves the pattern of a retuned scale untouched', () => {
  const retunedScale = buildScale({ pitches: [386, 702] });

  const { data } = applyScaleEdit(DATA, retunedScale, { keepsIndicesWhenSameCount: true });

  expect(data.patterns.get(PATTERN.id)).toBe(PATTERN);
});

test('keepsIndicesWhenSameCount still remaps when the count changes', () => {
  const { data } = applyScaleEdit(DATA, EXTENDED_SCALE, { keepsIndicesWhenSameCount: true });

  expect(data.patterns.get(PATTERN.id).steps[0].degree).toBe(3);
});

test('an unchanged draft of the scale follows the edit', () => {
  const { data } = applyScaleEdit({ ...DATA, draft: createDraftFromScale(SCALE) }, EXTENDED_SCALE);

  expect(data.draft.degrees).toEqual(EXTENDED_SCALE.degrees);
});

test('a draft with unsaved changes is kept', () => {
  const draft = clearDraftDegrees(createDraftFromScale(SCALE));

  expect(applyScaleEdit({ ...DATA, draft }, EXTENDED_SCALE).data.draft).toBe(draft);
});
