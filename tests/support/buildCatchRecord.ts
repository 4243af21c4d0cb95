import { createCatch } from '../../domain/catches';

export const CATCH_TIME = Date.parse('2026-06-15T18:00:00Z');

export function buildCatchRecord(fields = {}) {
  return createCatch({
    id: 'catch-1',
    userId: 'guest',
    speciesId: 'walleye',
    caughtAt: CATCH_TIME,
    updatedAt: CATCH_TIME,
    timeZone: 'America/Chicago',
    ...fields,
  });
}
