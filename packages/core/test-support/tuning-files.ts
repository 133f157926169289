export const TRIAD_SCALA_TEXT = '! triad.scl\nA just major triad\n3\n5/4\n3/2\n2/1\n';

/** Returns a two-degree scale file whose pitches are unique for each `index` below 11,000. */
export function createNumberedScalaText(index: number) {
  return `Scale number ${index}\n2\n${(100 + index / 10).toFixed(1)}\n2/1\n`;
}

/** Builds a file as the document picker returns it. */
export function buildPickedFile(fileName: string, content: string | Buffer = TRIAD_SCALA_TEXT) {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { fileName, sizeBytes: bytes.length, readBytes: async () => bytes };
}
