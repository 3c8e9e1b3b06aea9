import type { Schemas } from './schemas';

/** Failures that the app detects itself, without an error body from the server. */
type ClientErrorCode = 'offline' | 'unreachable' | 'timeout' | 'audio_missing' | 'unknown';

export type ErrorCode = ClientErrorCode | Schemas['ErrorCode'];

// `unauthorized` is transient because the request succeeds after the next sign-in.
const TRANSIENT_CODES: ReadonlySet<ErrorCode> = new Set<ErrorCode>([
  'offline',
  'unreachable',
  'timeout',
  'unauthorized',
  'rate_limited',
  'internal_error',
  'unavailable',
]);

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = code,
    /** The HTTP status. Absent for socket errors and when no response arrived. */
    readonly status?: number,
    readonly retryAfterSeconds?: number | null,
  ) {
    super(message);
    this.name = 'ApiError';
  }

  /** Whether the identical request may succeed later. */
  get isTransient(): boolean {
    return TRANSIENT_CODES.has(this.code) || (this.status ?? 0) >= 500;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : 'unknown';
}

export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && error.isTransient;
}

/** Resolves to null where the server answers 404: deleted, or not readable by this user. */
export async function catchNotFound<T>(request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (getErrorCode(error) === 'not_found') return null;
    throw error;
  }
}
