export { type ApiClient, createApiClient } from './api-client';
export {
  ApiError,
  catchNotFound,
  type ErrorCode,
  getErrorCode,
  isTransientError,
} from './api-error';
export {
  createHttpTransport,
  type HttpRequest,
  type HttpTransport,
  REQUEST_TIMEOUT_MS,
} from './http-transport';
export type { Schemas } from './schemas';
