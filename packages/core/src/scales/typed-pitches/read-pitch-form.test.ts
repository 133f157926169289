import { buildDegree, buildScale } from '../../../test-support/builders';
import { joinRatios } from '../../../test-support/pitch-lists';
import { listIndices } from '../../common/numbers';
import { BUILT_IN_SCALES } from '../built-in-scales';
import { pickScalePitches } from '../scale-pitches';
import { createPitchForm, setPeriodText, setPitchLineText } from './pitch-form';
import { readPitchForm } from './read-pitch-form';

const LABELLED_SCALE = buildScale({
  degrees: [
    { ...buildDegree([1, 1]), label: 'Sa' },
    { ...buildDegree(1200 / 17), label: '2' },
    { ...buildDegree([3, 2]), label: 'Pa' },
  ],
  period: 1200.123456,
});

function readTypedText(text, periodText = '2/1') {
  const { form } = setPitchLineText(createPitchForm(), 0, text);
  return readPitchForm(setPeriodText(form, periodText));
}

function editLabelledScale(lineIndex, text) {
  const { form } = setPitchLineText(createPitchForm(LABELLED_SCALE), lineIndex, text);
  return readPitchForm(form).pitches;
}

function joinCentsLines(lineCount) {
  return listIndices(lineCount)
    .map((index) => 10 + index)
    .join('\n');
}

test('typed pitches are reduced, sorted and de-duplicated after the root', () => {
  const { pitches } = readTypedText('1/1\n7/4\n3/1\n5/4\n10/8\n2/1');

  expect(joinRatios(pitches)).toBe('1/1 5/4 3/2 7/4');
});

test('a pitch above the octave is kept within a wider period', () => {
  expect(joinRatios(readTypedText('7/3', '3/1').pitches)).toBe('1/1 7/3');
});

test.each([
  ['5/4', 'degree'],
  ['0', 'root'],
  ['4/1', 'root'],
  ['1200', 'period'],
  ['3/4', 'reduced'],
  ['! a "quoted" comment', 'blank'],
  ['fifth', 'error'],
])('the line %j is read as %s', (text, expectedKind) => {
  expect(readTypedText(text).lineReadings[0].kind).toBe(expectedKind);
});

test('a duplicate names the first line that has its pitch', () => {
  const { lineReadings } = readTypedText('5/4\n7\\12\n1900');

  expect(lineReadings[2]).toMatchObject({ kind: 'duplicate', firstLineIndex: 1 });
});

test.each([
  ['an invalid line', '5/4\n2\nx', '2/1', { code: 'invalidLine', lineIndex: 1 }],
  ['an empty period', '5/4', '', { code: 'invalidPeriod' }],
  ['only the root and the period', '1/1\n2/1', '2/1', { code: 'noPitches' }],
  ['72 pitches above the root', joinCentsLines(72), '2/1', { code: 'tooManyPitches' }],
])('a form with %s cannot be saved', (_, text, periodText, expectedProblem) => {
  expect(readTypedText(text, periodText).problem).toMatchObject(expectedProblem);
});

test('a form with 71 pitches above the root can be saved', () => {
  expect(readTypedText(joinCentsLines(71)).problem).toBeNull();
});

test('an unedited form returns exactly the pitches of its scale', () => {
  for (const scale of [LABELLED_SCALE, ...BUILT_IN_SCALES]) {
    expect(readPitchForm(createPitchForm(scale)).pitches).toEqual(pickScalePitches(scale));
  }
});

test('editing one line keeps the labels and exact values of the others', () => {
  const { degrees } = editLabelledScale(1, '7/4');

  expect(degrees).toEqual([...LABELLED_SCALE.degrees.slice(0, 2), buildDegree([7, 4])]);
});

test('editing only a label keeps the exact value', () => {
  const { degrees } = editLabelledScale(0, '70.588 Re');

  expect(degrees[1]).toEqual({ ...buildDegree(1200 / 17), label: 'Re' });
});

test('a line that a line break moves down keeps its exact value', () => {
  expect(editLabelledScale(0, '\n70.588 "2"').degrees).toEqual(LABELLED_SCALE.degrees);
});

test('adding a digit replaces the exact value', () => {
  expect(editLabelledScale(0, '70.5881').degrees[1].cents).toBe(70.5881);
});
