import { writeBackupFile } from '../src';
import { buildStudioData, TEST_TIMESTAMP, type StudioFields } from './builders';

export function buildBackupBytes(fields?: StudioFields) {
  return writeBackupFile(buildStudioData(fields), TEST_TIMESTAMP);
}
