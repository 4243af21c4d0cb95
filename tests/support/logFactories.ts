import { randomUUID } from 'node:crypto';

import type { Catch } from '../../domain/catches';
import { DAY_MS, fromWallClockTime } from '../../domain/time';
import { buildCatchRecord } from './buildCatchRecord';

/** Zones on both sides of UTC and the equator, with a half-hour offset and a half-hour transition. */
export const TIME_ZONES = [
  'America/Denver',
  'Europe/London',
  'Asia/Kolkata',
  'Pacific/Auckland',
  'Australia/Lord_Howe',
];

/** Returns a walleye caught when clocks in fields.timeZone read localTime, as "2026-06-15T13:00". */
export function buildCatchAt(localTime: string, fields: Partial<Catch> = {}) {
  const { timeZone = 'America/Chicago' } = fields;
  const caughtAt = fromWallClockTime(Date.parse(`${localTime}Z`), timeZone);
  return buildCatchRecord({ id: randomUUID(), caughtAt, timeZone, updatedAt: caughtAt, ...fields });
}

/** Returns a catch at 09:30 on date, as "2026-06-15". */
export function buildCatchOn(date: string, fields: Partial<Catch> = {}) {
  return buildCatchAt(`${date}T09:30`, fields);
}

export function buildCatches(
  count: number,
  fields: Partial<Catch> = {},
  localTime = '2026-06-15T09:30',
) {
  return Array.from({ length: count }, () => buildCatchAt(localTime, fields));
}

/** Returns catches in the order of the store. */
export function sortNewestFirst(catches: Catch[]) {
  return [...catches].sort((a, b) => b.caughtAt - a.caughtAt);
}

export function toDayNumber(date: string) {
  return Date.parse(date) / DAY_MS;
}

export function toDate(dayNumber: number) {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}
