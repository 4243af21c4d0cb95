import { WEATHER_TIMEOUT_MS } from '../../domain/weather/weatherReport';

export class HttpStatusError extends Error {
  constructor(readonly status: number) {
    super(`Response status is ${status}`);
  }
}

/** Rejects after 8 s, on an error status and on invalid JSON. The request carries no identity. */
export async function fetchJson(url: string, init: RequestInit): Promise<unknown> {
  const response = await fetch(url, {
    ...init,
    credentials: 'omit',
    signal: AbortSignal.timeout(WEATHER_TIMEOUT_MS),
  });
  if (!response.ok) throw new HttpStatusError(response.status);
  return response.json();
}
