import type { Request } from 'firebase-functions/v2/https';

/** Returns the last X-Forwarded-For entry, which Google appends. A caller can forge earlier ones. */
export function getCallerAddress({ rawRequest }: { rawRequest: Request }): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? rawRequest.ip ?? 'unknown';
}
