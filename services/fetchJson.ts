export class HttpStatusError extends Error {
  constructor(readonly status: number) {
    super(`Response status is ${status}`);
  }
}

/** Sends a request that carries no identity. Rejects after timeoutMs. */
export function fetchAnonymously(
  url: string,
  timeoutMs: number,
  init?: RequestInit,
): Promise<Response> {
  return fetch(url, { ...init, credentials: 'omit', signal: AbortSignal.timeout(timeoutMs) });
}

/** Like fetchAnonymously, but also rejects on an error status and on invalid JSON. */
export async function fetchJson(
  url: string,
  timeoutMs: number,
  init?: RequestInit,
): Promise<unknown> {
  const response = await fetchAnonymously(url, timeoutMs, init);
  if (!response.ok) throw new HttpStatusError(response.status);
  return response.json();
}

/** For a request that holds a position or a search: the hosting platform logs URLs, not bodies. */
export function postJson(url: string, timeoutMs: number, body: object): Promise<unknown> {
  return fetchJson(url, timeoutMs, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}
