import {
  buildPattern,
  buildScale,
  buildStudioData,
  TEST_TIMESTAMP,
} from '../../test-support/builders';
import { buildScales } from '../../test-support/large-library';
import { MAX_USER_SCALE_COUNT } from '../common/limits';
import { EMPTY_DRAFT } from '../drafts/draft-schema';
import { deleteUserScale, renameUserScale, upsertUserScales } from './scale-operations';
import { getActivePattern } from './studio-data';

const scale = buildScale({ id: 'deleted', name: 'Septimal' });

function deleteScaleFrom(fields) {
  return deleteUserScale(buildStudioData({ scales: [scale], ...fields }), scale);
}

test('deleting the active scale activates 12-TET chromatic', () => {
  const data = deleteScaleFrom({ settings: { activeScaleId: scale.id } });

  expect(data.settings.activeScaleId).toBe('12-tet-chromatic');
});

test('a pattern of the deleted scale keeps its steps and is bound to the active scale', () => {
  const pattern = buildPattern({ scaleId: scale.id, notes: [1, 0] });

  const data = deleteScaleFrom({ patterns: [pattern], settings: { activeScaleId: 'raga-yaman' } });

  expect(getActivePattern(data)).toEqual({
    ...pattern,
    scaleId: 'raga-yaman',
    rebindNotice: { deletedScaleName: 'Septimal' },
  });
});

test('the open pattern gets the notice when the deleted scale was active', () => {
  const data = deleteScaleFrom({ settings: { activeScaleId: scale.id } });

  expect(getActivePattern(data).rebindNotice).toEqual({ deletedScaleName: 'Septimal' });
});

test('a pattern of another scale is not changed', () => {
  const pattern = buildPattern();

  expect(getActivePattern(deleteScaleFrom({ patterns: [pattern] }))).toBe(pattern);
});

test('a draft of the deleted scale becomes a new scale', () => {
  const draft = { ...EMPTY_DRAFT, degrees: scale.degrees, sourceScaleId: scale.id };

  expect(deleteScaleFrom({ draft }).draft).toEqual({ ...draft, sourceScaleId: null });
});

test('adding a scale past the limit throws a typed error', () => {
  const scales = buildScales(MAX_USER_SCALE_COUNT);

  expect(() => upsertUserScales(buildStudioData({ scales }), [scale])).toThrow(
    expect.objectContaining({ code: 'tooManyScales' }),
  );
});

test('a scale can be renamed in a library that is above the limit', () => {
  const data = buildStudioData({ scales: [scale, ...buildScales(MAX_USER_SCALE_COUNT)] });

  const { userScales } = renameUserScale(data, scale, 'Renamed', TEST_TIMESTAMP);

  expect(userScales.get(scale.id).name).toBe('Renamed');
});
