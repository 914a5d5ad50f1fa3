import { ApiError, errorBodySchema } from '@upwell/contract';
import { NetworkError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: object;
  token?: string;
}

/** Resolves to the parsed JSON body, or to `undefined` when the response has none. */
export type HttpTransport = (request: HttpRequest) => Promise<unknown>;

function formatQuery(query: HttpRequest['query'] = {}): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) parameters.set(name, String(value));
  }
  const queryString = parameters.toString();
  return queryString && `?${queryString}`;
}

function createResponseError(response: Response, body: unknown): Error {
  const { data } = errorBodySchema.safeParse(body);
  if (!data) return new NetworkError(`Status ${response.status} without an API error body`);
  return new ApiError(data.code, {
    fieldIssues: data.fieldIssues,
    retryAfterSeconds: Number(response.headers.get('Retry-After')) || undefined,
  });
}

export function createHttpTransport(apiUrl: string): HttpTransport {
  async function fetchJson({ method, path, query, body, token }: HttpRequest) {
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(`${apiUrl}${path}${formatQuery(query)}`, {
        method,
        headers: {
          ...(body && { 'Content-Type': 'application/json' }),
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: body && JSON.stringify(body),
        credentials: 'include',
        signal: controller.signal,
      });
      const text = await response.text();
      const json: unknown = text ? JSON.parse(text) : undefined;
      return { response, json };
    } catch (cause) {
      throw new NetworkError(`No API response to ${method} ${path}`, { cause });
    } finally {
      clearTimeout(timeout);
    }
  }

  return async request => {
    const { response, json } = await fetchJson(request);
    if (!response.ok) throw createResponseError(response, json);
    return json;
  };
}
