import { create as createAxios, isAxiosError } from 'axios';

import { startIdleTimeout } from '@/shared/lib/idle-timeout';
import type { NetworkService } from '@/shared/services/network';

import { ApiError } from './api-error';
import type { Method } from './route-types';
import type { Schemas } from './schemas';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpRequest {
  method: Method;
  /** An OpenAPI path template, such as `/users/{id}`. */
  route: string;
  path?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: unknown;
  signal?: AbortSignal;
  /** Resolves to an `ArrayBuffer` instead of parsed JSON. */
  isBinary?: boolean;
  /** Receives the transferred fraction of a file, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Resolves to the response body, or rejects with an `ApiError`. */
export type HttpTransport = (request: HttpRequest) => Promise<unknown>;

export interface HttpTransportOptions {
  serverUrl: string;
  network: NetworkService;
  token?: string;
  onUnauthorized?: () => void;
}

function buildUrl({ route, path = {} }: HttpRequest): string {
  return route.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(String(path[name])));
}

/** The JSON error body of a binary request arrives undecoded. */
function parseErrorBody(data: unknown) {
  if (!(data instanceof ArrayBuffer)) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return undefined;
  }
}

function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return new ApiError('unknown', String(error));
  }
  if (!error.response) return new ApiError('unreachable', error.message);
  const { status, data } = error.response;
  const body: Partial<Schemas['ErrorResponse']> | undefined = parseErrorBody(data);
  // A response without `code` comes from a proxy or a captive portal, not from the server.
  const code = body?.code ?? (status === 413 ? 'body_too_large' : 'unreachable');
  return new ApiError(code, body?.message ?? error.message, status, body?.retryAfterSeconds);
}

export function createHttpTransport(options: HttpTransportOptions): HttpTransport {
  const { serverUrl, network, token, onUnauthorized } = options;
  const client = createAxios({
    baseURL: serverUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  return async (request) => {
    if (!network.isOnline()) throw new ApiError('offline');

    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    request.signal?.addEventListener('abort', abortRequest);
    let isSettled = false;
    const timeout = startIdleTimeout(abortRequest, REQUEST_TIMEOUT_MS);

    // A file transfer times out after 15 s without progress, however long it takes in total.
    const handleProgress = ({ progress = 0 }: { progress?: number }) => {
      if (isSettled) return;
      timeout.restart();
      request.onProgress?.(progress);
    };
    const uploadOptions = {
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress: handleProgress,
    };
    const downloadOptions = {
      responseType: 'arraybuffer',
      onDownloadProgress: handleProgress,
    } as const;

    try {
      const response = await client.request<unknown>({
        method: request.method,
        url: buildUrl(request),
        params: request.query,
        data: request.body,
        signal: controller.signal,
        ...(request.body instanceof FormData && uploadOptions),
        ...(request.isBinary && downloadOptions),
      });
      return response.data;
    } catch (error) {
      if (controller.signal.aborted) throw new ApiError('timeout');
      const apiError = toApiError(error);
      if (apiError.code === 'unauthorized') onUnauthorized?.();
      throw apiError;
    } finally {
      isSettled = true;
      timeout.clear();
      request.signal?.removeEventListener('abort', abortRequest);
    }
  };
}
