import { CoreError } from '../../common/core-error';

type BackupErrorCode =
  | 'fileTooLarge'
  | 'notBackup'
  | 'newerVersion'
  | 'invalidFile'
  | 'invalidScale'
  | 'invalidPattern'
  | 'tooManyScales'
  | 'tooManyPatterns';

export class BackupError extends CoreError<BackupErrorCode> {}
