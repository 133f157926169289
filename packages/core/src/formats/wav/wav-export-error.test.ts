import { findWavExportError } from './wav-export-error';

const LENGTH = { stepCount: 200, noteCount: 1, barCount: 50, durationSeconds: 300 };

test('exactly 5 minutes is accepted', () => {
  expect(findWavExportError(LENGTH)).toBeNull();
});

test('more than 5 minutes is an error that has the duration', () => {
  expect(findWavExportError({ ...LENGTH, durationSeconds: 301 })).toMatchObject({
    code: 'audioTooLong',
    values: { durationSeconds: 301 },
  });
});

test('a render without notes is an error', () => {
  expect(findWavExportError({ ...LENGTH, noteCount: 0 })?.code).toBe('nothingToExport');
});
