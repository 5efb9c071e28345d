import type {ContentfulStatusCode} from 'hono/utils/http-status';

/** A refusal, answered in the API's `{code, message}` shape. */
export class HttpError extends Error {
  readonly status: ContentfulStatusCode;
  readonly code: string;

  constructor(status: ContentfulStatusCode, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** Refuses the request with 422 `invalid_request` unless `condition` holds. */
export function requireValid(condition: boolean, message: string): void {
  if (!condition) {
    throw new HttpError(422, 'invalid_request', message);
  }
}

export function hasUniqueValues(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}
