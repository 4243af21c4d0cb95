import { findBestWindow, isInWindow, type BiteWindow } from './scoring/bestWindow';
import type { BiteHour, BiteOutlook } from './scoring/biteOutlook';
import { HOUR_MS } from './time';
import type { WeatherHour, WeatherReport } from './weather/weatherReport';

const TIMELINE_HOUR_COUNT = 24;
const BAR_COUNT = 12;

/** iOS keeps entries in UserDefaults, which cannot store null, so absent text is empty. */
export interface WidgetOutlook {
  kind: 'outlook';
  placeName: string;
  /** Empty, like rating, speciesName, bestWindow and bars, where no species is known. */
  score: string;
  rating: string;
  speciesName: string;
  bestWindow: string;
  bars: { score: number; isBest: boolean }[];
  conditions: string;
  asOf: string;
}

export interface WidgetMessage {
  kind: 'message';
  message: string;
}

export type WidgetContent = WidgetOutlook | WidgetMessage;

/** content is shown from time until the time of the next entry. */
export interface WidgetEntry {
  time: number;
  content: WidgetContent;
}

/** Each time parameter is the instant at which the text will be read. */
export interface WidgetFormatters {
  formatRating(score: number): string;
  formatBestWindow(window: BiteWindow, time: number): string;
  formatConditions(weather: WeatherHour | null): string;
  formatAsOf(report: WeatherReport, time: number): string;
}

export interface WidgetTimelineInput {
  placeName: string;
  outlook: BiteOutlook;
  report: WeatherReport | null;
  /** Replaces the figures when the timeline ends. */
  expiredMessage: string;
  formatters: WidgetFormatters;
}

type BiteFields = Pick<WidgetOutlook, 'score' | 'rating' | 'speciesName' | 'bestWindow' | 'bars'>;

function describeBite(
  currentHour: BiteHour,
  hours: BiteHour[],
  formatters: WidgetFormatters,
): BiteFields {
  const [bestPick] = currentHour.picks;
  if (!bestPick) return { score: '', rating: '', speciesName: '', bestWindow: '', bars: [] };

  const bestWindow = findBestWindow({ currentHour, hours });
  return {
    score: String(currentHour.score),
    rating: formatters.formatRating(currentHour.score),
    speciesName: bestPick.species.commonName,
    bestWindow: formatters.formatBestWindow(bestWindow, currentHour.startTime),
    bars: hours
      .slice(0, BAR_COUNT)
      .map((hour) => ({ score: hour.score, isBest: isInWindow(hour, bestWindow) })),
  };
}

/** Returns one entry for each of the next 24 hours, so the widget advances with the app closed. */
export function buildWidgetTimeline(input: WidgetTimelineInput): WidgetEntry[] {
  const { placeName, outlook, report, expiredMessage, formatters } = input;
  const entries = outlook.hours.slice(0, TIMELINE_HOUR_COUNT).map((hour, index): WidgetEntry => ({
    time: hour.startTime,
    content: {
      kind: 'outlook',
      placeName,
      ...describeBite(hour, outlook.hours.slice(index), formatters),
      conditions: formatters.formatConditions(hour.weather),
      asOf: report && hour.weather ? formatters.formatAsOf(report, hour.conditions.time) : '',
    },
  }));
  const endTime = outlook.currentHour.startTime + TIMELINE_HOUR_COUNT * HOUR_MS;
  return [...entries, { time: endTime, content: { kind: 'message', message: expiredMessage } }];
}

/** Returns the content of the last entry that starts at or before time. */
export function selectWidgetContent(
  timeline: readonly WidgetEntry[],
  time: number,
): WidgetContent | null {
  return timeline.findLast((entry) => entry.time <= time)?.content ?? null;
}
