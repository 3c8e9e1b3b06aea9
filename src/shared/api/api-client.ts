import type { HttpRequest, HttpTransport } from './http-transport';
import type { Method, OptionsArgument, ResponseBody, Route } from './route-types';

type UploadOptions = Pick<HttpRequest, 'signal' | 'onProgress'>;

/** Types the routes, parameters and bodies of `sendRequest` from the server's OpenAPI file. */
export function createApiClient(sendRequest: HttpTransport) {
  function bindMethod<M extends Method>(method: M) {
    return <R extends Route<M>>(route: R, ...[options]: OptionsArgument<M, R>) =>
      sendRequest({ method, route, ...(options as object) }) as Promise<ResponseBody<M, R>>;
  }

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    /** Fetches a server-relative path, such as a message's `audioUrl`. */
    download: async (route: string): Promise<Uint8Array> =>
      new Uint8Array((await sendRequest({ method: 'get', route, isBinary: true })) as ArrayBuffer),
    upload: <M extends 'post' | 'put', R extends Route<M>>(
      method: M,
      route: R,
      body: FormData,
      options?: UploadOptions,
    ) => sendRequest({ method, route, body, ...options }) as Promise<ResponseBody<M, R>>,
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
