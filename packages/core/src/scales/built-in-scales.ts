import builtInScaleRecords from './built-in-scales.json';
import { createCentsDegree, createRatioDegree, createScalePitches, ROOT_DEGREE } from './degrees';
import type { Degree, Scale } from './scale-schema';

export const DEFAULT_SCALE_ID = 'maqam-rast';
export const FALLBACK_SCALE_ID = '12-tet-chromatic';

const BUILT_IN_TIMESTAMP = '2027-01-01T00:00:00.000Z';

type BuiltInScaleRecord = (typeof builtInScaleRecords)[number];

/** `pitchText` is a ratio (`5/4`) or cents (`386.3`). */
function createBuiltInDegree(pitchText: string): Degree {
  const [value, denominator] = pitchText.split('/').map(Number);
  return denominator === undefined
    ? createCentsDegree(value)
    : createRatioDegree(value, denominator);
}

function createBuiltInScale(record: BuiltInScaleRecord): Scale {
  const degrees = [ROOT_DEGREE, ...record.degrees.split(' ').map(createBuiltInDegree)];
  return {
    ...createScalePitches(degrees, createBuiltInDegree(record.period)),
    id: record.id,
    name: record.name,
    tradition: record.tradition,
    builtIn: true,
    isFixedTuning: record.kind === 'temperament',
    aliases: record.aliases,
    region: record.region,
    reference: record.reference,
    createdAt: BUILT_IN_TIMESTAMP,
    updatedAt: BUILT_IN_TIMESTAMP,
  };
}

export const BUILT_IN_SCALES: readonly Scale[] = builtInScaleRecords.map(createBuiltInScale);

export const BUILT_IN_SCALES_BY_ID: ReadonlyMap<string, Scale> = new Map(
  BUILT_IN_SCALES.map((scale) => [scale.id, scale]),
);

export function getBuiltInScale(scaleId: string): Scale {
  const scale = BUILT_IN_SCALES_BY_ID.get(scaleId);
  if (!scale) throw new RangeError(`scaleId must name a built-in scale, received "${scaleId}"`);
  return scale;
}
