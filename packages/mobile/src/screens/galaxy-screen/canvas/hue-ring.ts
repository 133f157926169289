import { getFieldPosition, listIndices, OCTAVE_CENTS } from '@kleisma/core';
import { Skia, VertexMode, type SkVertices } from '@shopify/react-native-skia';

import { getPitchColor } from '../../../theme/pitch-color';

const SECTOR_COUNT = 48;
const INNER_DISTANCE = 0.5;
const BAND_WIDTH = 0.07;
const BAND_OPACITIES = [0, 0.012, 0.045, 0.1, 0.15, 0.17, 0.14, 0.075, 0.022, 0];

/** Returns the two triangles between a vertex, the next band and the next sector. */
function listQuadIndices(sectorIndex: number, bandIndex: number): number[] {
  const start = sectorIndex * BAND_OPACITIES.length + bandIndex;
  const end = ((sectorIndex + 1) % SECTOR_COUNT) * BAND_OPACITIES.length + bandIndex;
  return [start, start + 1, end, start + 1, end + 1, end];
}

/** Creates the soft ring of pitch colours behind the dots, as a mesh in field units. */
export function createHueRing(): SkVertices {
  const sectorIndices = listIndices(SECTOR_COUNT);
  const vertices = sectorIndices.flatMap((sectorIndex) => {
    const cents = (sectorIndex * OCTAVE_CENTS) / SECTOR_COUNT;
    return BAND_OPACITIES.map((opacity, bandIndex) => ({
      position: getFieldPosition(cents, INNER_DISTANCE + bandIndex * BAND_WIDTH),
      color: Skia.Color(getPitchColor(cents, opacity)),
    }));
  });
  const bandIndices = listIndices(BAND_OPACITIES.length - 1);
  return Skia.MakeVertices(
    VertexMode.Triangles,
    vertices.map((vertex) => vertex.position),
    null,
    vertices.map((vertex) => vertex.color),
    sectorIndices.flatMap((sectorIndex) =>
      bandIndices.flatMap((bandIndex) => listQuadIndices(sectorIndex, bandIndex)),
    ),
  );
}
