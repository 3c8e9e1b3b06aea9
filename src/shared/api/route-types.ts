import type { paths } from '@/generated/api';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The routes of the OpenAPI file that accept method `M`. */
export type Route<M extends Method> = {
  [R in keyof paths]: paths[R][M] extends { responses: unknown } ? R : never;
}[keyof paths];

type JsonContent<T> = T extends { content: { 'application/json': infer Body } } ? Body : void;

type PathOption<Operation> = Operation extends { parameters: { path: infer Path } }
  ? { path: Path }
  : { path?: never };

type QueryOption<Operation> = Operation extends { parameters: infer Parameters }
  ? Pick<Parameters, 'query' & keyof Parameters>
  : never;

type BodyOption<Operation> = Operation extends { requestBody: infer Body }
  ? { body: JsonContent<Body> }
  : Operation extends { requestBody?: infer Body }
    ? { body?: JsonContent<NonNullable<Body>> }
    : never;

type Options<Operation> = PathOption<Operation> &
  QueryOption<Operation> &
  BodyOption<Operation> & { signal?: AbortSignal };

/** The options argument, which may be omitted when the route requires nothing. */
export type OptionsArgument<M extends Method, R extends keyof paths> =
  Record<never, never> extends Options<paths[R][M]>
    ? [options?: Options<paths[R][M]>]
    : [options: Options<paths[R][M]>];

export type ResponseBody<M extends Method, R extends keyof paths> = paths[R][M] extends {
  responses: infer Responses;
}
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;
