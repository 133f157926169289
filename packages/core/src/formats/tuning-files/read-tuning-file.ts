import type { ScaleContent } from '../../scales/user-scale';
import { parseScalaScale, type ScaleAdjustment } from './parse-scala-scale';
import { sanitizeLine } from './text-lines';
import { TuningFileError } from './tuning-file-error';

const MAX_FILE_BYTES = 1024 * 1024;

/** Mail and download apps append to unknown extensions: `rast.scl.txt`, `rast.scl (1)`. */
const SCALA_EXTENSION_PATTERN = /\.a?scl\b.*$/i;

export interface TuningFileSource {
  fileName: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface RefusedTuningFile {
  status: 'refused';
  fileName: string;
  error: TuningFileError;
}

export interface ParsedTuningFile {
  status: 'parsed';
  fileName: string;
  content: ScaleContent;
  adjustments: ScaleAdjustment[];
}

export type TuningFileReadResult = ParsedTuningFile | RefusedTuningFile;

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_BYTES) return;
  const message = `sizeBytes must be at most ${MAX_FILE_BYTES}, received ${sizeBytes}`;
  throw new TuningFileError('fileTooLarge', message);
}

async function readText({ sizeBytes, readBytes }: TuningFileSource): Promise<string> {
  assertFileSize(sizeBytes);
  const bytes = await readBytes().catch((error: unknown) => {
    throw new TuningFileError('readFailed', `readBytes rejected with ${String(error)}`);
  });
  // An Android document provider reports 0 for a size that it does not know.
  assertFileSize(bytes.length);
  return new TextDecoder().decode(bytes);
}

function parseTuningFile(fileName: string, text: string, fallbackName: string): ParsedTuningFile {
  const { description, referenceRootHz, adjustments, ...pitches } = parseScalaScale(text);
  const baseName = fileName.replace(SCALA_EXTENSION_PATTERN, '').replace(/\.txt$/i, '');
  const content: ScaleContent = {
    ...pitches,
    name: sanitizeLine(baseName) || fallbackName,
    tradition: null,
    isFixedTuning: true,
  };
  if (description !== '') content.reference = description;
  if (referenceRootHz !== null) content.referenceRootHz = referenceRootHz;
  return { status: 'parsed', fileName, content, adjustments };
}

/**
 * Reads one picked file as a scale named after it, or `fallbackName` if its name is only an
 * extension. The content decides whether it is a scale, because pickers cannot filter by extension.
 */
export async function readTuningFile(
  source: TuningFileSource,
  fallbackName: string,
): Promise<TuningFileReadResult> {
  const { fileName } = source;
  try {
    return parseTuningFile(fileName, await readText(source), fallbackName);
  } catch (error) {
    if (!(error instanceof TuningFileError)) throw error;
    if (error.code === 'readFailed' || SCALA_EXTENSION_PATTERN.test(fileName)) {
      return { status: 'refused', fileName, error };
    }

    // For a photo or a .kbm file, the file type is a more useful cause than a line number.
    const message = `"${fileName}" is not a Scala scale: ${error.message}`;
    return { status: 'refused', fileName, error: new TuningFileError('notScalaFile', message) };
  }
}
