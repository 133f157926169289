import { buildPattern, buildStudioData, TEST_TIMESTAMP } from '../../test-support/builders';
import { buildPatterns } from '../../test-support/large-library';
import { MAX_PATTERN_COUNT } from '../common/limits';
import { getActivePattern } from '../studio/studio-data';
import {
  addPattern,
  deletePattern,
  dismissRebindNotice,
  openPattern,
  renamePattern,
} from './pattern-operations';

const OPEN_PATTERN = buildPattern({ id: 'open', name: 'Open' });
const OLDER_PATTERN = buildPattern({ id: 'older', name: 'Older', updatedAt: '2026-01-01' });
const NEWER_PATTERN = buildPattern({ id: 'newer', name: 'Newer', scaleId: 'raga-yaman' });
const FALLBACK_PATTERN = buildPattern({ id: 'fallback' });
const DATA = buildStudioData({ patterns: [OPEN_PATTERN, OLDER_PATTERN, NEWER_PATTERN] });

test('opening a pattern activates its scale', () => {
  const { settings } = openPattern(DATA, NEWER_PATTERN);

  expect(settings).toMatchObject({ activePatternId: 'newer', activeScaleId: 'raga-yaman' });
});

test('an added pattern is numbered if its name is used', () => {
  const { patterns } = addPattern(DATA, buildPattern({ id: 'added', name: 'OPEN' }));

  expect(patterns.get('added').name).toBe('OPEN 2');
});

test('the 2,000th pattern is accepted', () => {
  const data = buildStudioData({ patterns: buildPatterns(MAX_PATTERN_COUNT - 1) });

  expect(addPattern(data, buildPattern()).patterns.size).toBe(2000);
});

test('the 2,001st pattern is refused with the limit', () => {
  const data = buildStudioData({ patterns: buildPatterns(MAX_PATTERN_COUNT) });

  expect(() => addPattern(data, buildPattern())).toThrow(
    expect.objectContaining({ code: 'tooManyPatterns', values: { maxPatternCount: 2000 } }),
  );
});

test('renamePattern normalizes the name', () => {
  const data = renamePattern(DATA, OPEN_PATTERN, '  Night   walk ', TEST_TIMESTAMP);

  expect(getActivePattern(data).name).toBe('Night walk');
});

test('deletePattern removes only that pattern', () => {
  const { patterns } = deletePattern(DATA, 'older', FALLBACK_PATTERN);

  expect([...patterns.keys()]).toEqual(['open', 'newer']);
});

test('deleting a pattern that is not open keeps the settings', () => {
  expect(deletePattern(DATA, 'newer', FALLBACK_PATTERN).settings).toBe(DATA.settings);
});

test('deleting the open pattern opens the most recently updated one', () => {
  expect(getActivePattern(deletePattern(DATA, 'open', FALLBACK_PATTERN))).toBe(NEWER_PATTERN);
});

test('deleting the last pattern opens the fallback', () => {
  const data = buildStudioData({ patterns: [OPEN_PATTERN] });

  expect(getActivePattern(deletePattern(data, 'open', FALLBACK_PATTERN))).toBe(FALLBACK_PATTERN);
});

test('dismissRebindNotice affects only the open pattern', () => {
  const rebindNotice = { deletedScaleName: 'Septimal' };
  const patterns = [OPEN_PATTERN, OLDER_PATTERN].map((pattern) => ({ ...pattern, rebindNotice }));

  const data = dismissRebindNotice(buildStudioData({ patterns }));

  const notices = [...data.patterns.values()].map((pattern) => pattern.rebindNotice);
  expect(notices).toEqual([null, rebindNotice]);
});
