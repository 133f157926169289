import fc from 'fast-check';

import { convertMidiPitchToHz, getNearestNote } from './note-names';

test('5/4 above middle C is 13.7 cents below E4', () => {
  expect(getNearestNote(convertMidiPitchToHz(60) * 1.25)).toEqual({
    midiNote: 64,
    pitchClassName: 'E',
    octaveNumber: 4,
    offsetCents: expect.closeTo(-13.686, 3),
  });
});

test('the nearest note and its offset reproduce the frequency', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 20_000 }), (frequencyHz) => {
      const { midiNote, offsetCents } = getNearestNote(frequencyHz);

      expect(convertMidiPitchToHz(midiNote + offsetCents / 100)).toBeCloseTo(frequencyHz, 6);
    }),
  );
});
