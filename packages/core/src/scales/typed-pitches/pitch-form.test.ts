import fc from 'fast-check';

import { buildScale } from '../../../test-support/builders';
import { listIndices } from '../../common/numbers';
import {
  createPitchForm,
  haveSameFormText,
  PitchFormError,
  removePitchLine,
  setPeriodText,
  setPitchLineText,
} from './pitch-form';

const SCALA_TEXT = '! chord.scl\nA 3:5:7 chord\n 3\n!\n 5/3\n 7/3\n 3\n';
const TRIAD_FORM = createPitchForm(buildScale({ pitches: [[5, 4], 700] }));

function listLineTexts(form) {
  return form.lines.map((line) => line.text);
}

test('a form lists each degree above the root, then a blank line', () => {
  expect(listLineTexts(TRIAD_FORM)).toEqual(['5/4', '700.0', '']);
});

test('typing in the last line adds a blank line after it', () => {
  const { form } = setPitchLineText(TRIAD_FORM, 2, '7');

  expect(listLineTexts(form)).toEqual(['5/4', '700.0', '7', '']);
});

test.each([
  '9/8\n5/4\n3/2',
  '9/8\r\n\r\n5/4\r\n3/2\r\n',
  '9/8\r5/4\r3/2',
  '9/8, 5/4, 3/2',
  '9/8,5/4,3/2',
  '9/8; 5/4; 3/2',
  '9/8\t5/4 3/2',
])('pasting %j gives one line a pitch', (text) => {
  const { form } = setPitchLineText(createPitchForm(), 0, text);

  expect(listLineTexts(form)).toEqual(['9/8', '5/4', '3/2', '']);
});

test('a pasted list keeps its decimal commas', () => {
  const { form } = setPitchLineText(createPitchForm(), 0, '203,9 386,3 3/2');

  expect(listLineTexts(form)).toEqual(['203,9', '386,3', '3/2', '']);
});

test('a pasted Scala file adds neither its description nor its pitch count', () => {
  const { form } = setPitchLineText(createPitchForm(), 0, SCALA_TEXT);

  expect(listLineTexts(form)).toEqual(['5/3', '7/3', '']);
});

test('a Scala file pasted without its comment line does not add its pitch count', () => {
  const { form } = setPitchLineText(createPitchForm(), 0, 'A 3:5:7 chord\n3\n5/3\n7/3\n3/1');

  expect(listLineTexts(form)).toEqual(['5/3', '7/3', '']);
});

test('a commented list of pitches is not read as a Scala file', () => {
  const centsTexts = listIndices(13).map((index) => String(10 * index));

  const { form } = setPitchLineText(createPitchForm(), 0, ['! cents', ...centsTexts].join('\n'));

  expect(listLineTexts(form)).toEqual(['! cents', ...centsTexts, '']);
});

test('consecutive integers are not read as a Scala file with the description "1"', () => {
  const { form } = setPitchLineText(createPitchForm(), 0, '1\n2\n3\n4');

  expect(listLineTexts(form)).toEqual(['1', '2', '3', '4', '']);
});

test('a pasted Scala file sets the period', () => {
  const { form } = setPitchLineText(createPitchForm(), 0, SCALA_TEXT);

  expect(form.period.text).toBe('3/1');
});

test('a pitch with a label of several words stays one line', () => {
  const { form } = setPitchLineText(createPitchForm(), 0, '350 E half flat');

  expect(listLineTexts(form)).toEqual(['350 E half flat', '']);
});

test('a line break in the middle of the form moves the cursor to a new blank line', () => {
  const { form, cursorLineId } = setPitchLineText(TRIAD_FORM, 0, '5/4\n');

  expect(form.lines[1]).toMatchObject({ id: cursorLineId, text: '' });
});

test('a line break before a blank line moves the cursor to that line', () => {
  const { cursorLineId } = setPitchLineText(TRIAD_FORM, 1, '700.0\n');

  expect(cursorLineId).toBe(TRIAD_FORM.lines[2].id);
});

test.each([
  ['200 lines', '3/2\n'.repeat(200)],
  ['a megabyte', '1'.repeat(1_000_000)],
])('pasting %s is refused', (_, text) => {
  expect(() => setPitchLineText(TRIAD_FORM, 2, text)).toThrow(PitchFormError);
});

test('removing a line keeps the others', () => {
  expect(listLineTexts(removePitchLine(TRIAD_FORM, 0))).toEqual(['700.0', '']);
});

test('line ids stay distinct through any edits', () => {
  const edits = fc.array(fc.tuple(fc.nat(), fc.constantFrom(null, '', '\n', '5/4', '9/8\n3/2\n')));

  fc.assert(
    fc.property(edits, (editList) => {
      const { lines } = editList.reduce((form, [anyIndex, text]) => {
        const lineIndex = anyIndex % form.lines.length;
        if (text === null) return removePitchLine(form, lineIndex);
        return setPitchLineText(form, lineIndex, text).form;
      }, TRIAD_FORM);

      expect(new Set(lines.map((line) => line.id)).size).toBe(lines.length);
    }),
  );
});

test('an added blank line is not a change', () => {
  const { form } = setPitchLineText(TRIAD_FORM, 0, '5/4\n');

  expect(haveSameFormText(form, TRIAD_FORM)).toBe(true);
});

test('a retyped period is a change', () => {
  expect(haveSameFormText(setPeriodText(TRIAD_FORM, '3/1'), TRIAD_FORM)).toBe(false);
});
