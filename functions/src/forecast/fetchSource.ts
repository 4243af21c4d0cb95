import { SOURCE_TIMEOUT_MS } from './sources';

/** Throws on a timeout or an error status. The message omits the query, which can hold an area. */
export async function fetchSource(url: string): Promise<Response> {
  const response = await fetch(url, { signal: AbortSignal.timeout(SOURCE_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`${new URL(url).pathname} returned status ${response.status}`);
  return response;
}
