import { buildPattern, buildStudioData } from '../../test-support/builders';
import { compileActiveSequence } from './active-sequence';

test('the open pattern plays in the active scale, not the scale that it is bound to', () => {
  const data = buildStudioData({
    patterns: [buildPattern({ scaleId: 'maqam-rast', notes: [2] })],
    settings: { activeScaleId: '12-tet-chromatic' },
  });

  expect(compileActiveSequence(data).steps[0].centsAboveRoot).toBe(200);
});
