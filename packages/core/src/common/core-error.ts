export type ErrorValues = Readonly<Record<string, string | number>>;

/**
 * Base class of the errors thrown for invalid input. `message` is for developers; the app builds
 * its translated message from `code` and `values`.
 */
export class CoreError<Code extends string> extends Error {
  readonly code: Code;
  readonly values: ErrorValues;

  constructor(code: Code, message: string, values: ErrorValues = {}) {
    super(message);
    this.code = code;
    this.values = values;
  }
}
