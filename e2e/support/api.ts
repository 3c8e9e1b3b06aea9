import { getServerUrl } from './environment';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/**
 * Calls the server as `caller`, or anonymously with null, and returns the JSON response.
 * `body` is sent as JSON unless it is FormData. Throws if the server refuses the request.
 */
export async function callApi<Result>(
  caller: { token: string } | null,
  method: Method,
  route: string,
  body?: object,
): Promise<Result> {
  const isForm = body instanceof FormData;
  const response = await fetch(getServerUrl() + route, {
    method,
    headers: {
      ...(caller && { Authorization: `Bearer ${caller.token}` }),
      ...(!isForm && { 'Content-Type': 'application/json' }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}
