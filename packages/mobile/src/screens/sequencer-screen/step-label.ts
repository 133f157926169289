import type { Step } from '@kleisma/core';

import { formatCents, formatSignedNumber } from '../../formatting/numbers';
import { i18n } from '../../locales/i18n';

/** Describes a step for screen readers. `cents` is `undefined` for a degree beyond the scale. */
export function formatStepLabel(stepNumber: number, step: Step, cents: number | undefined): string {
  const { degree, octave, velocity } = step;
  if (!step.on) return i18n.t('sequencer:cell.off', { stepNumber });
  if (cents === undefined) return i18n.t('sequencer:cell.outOfRange', { stepNumber, degree });
  return i18n.t('sequencer:cell.on', {
    stepNumber,
    degree,
    cents: formatCents(cents),
    octave: formatSignedNumber(octave),
    velocity,
  });
}
