import {
  buildHourly,
  buildOutlook,
  buildReport,
  JUNE_MIDDAY,
} from '../tests/support/weatherFactories';
import { DAY_MS, HOUR_MS } from './time';
import { buildWidgetTimeline, selectWidgetContent } from './widgetTimeline';

const formatHourOffset = (time) => String(Math.floor((time - JUNE_MIDDAY) / HOUR_MS));

const FORMATTERS = {
  formatRating: (score) => `rating ${score}`,
  formatBestWindow: (window) => window.dayPart,
  formatConditions: (weather) => (weather ? `${weather.tempC} °C` : 'no weather'),
  formatAsOf: (report, time) =>
    `fetched ${formatHourOffset(report.fetchedAt)}, read ${formatHourOffset(time)}`,
};

function buildTimeline(fields = {}) {
  return buildWidgetTimeline({
    placeName: 'Lake Harriet',
    outlook: buildOutlook(),
    report: buildReport(),
    expiredMessage: 'expired',
    formatters: FORMATTERS,
    ...fields,
  });
}

const selectAfterHours = (timeline, hourCount) =>
  selectWidgetContent(timeline, JUNE_MIDDAY + hourCount * HOUR_MS);

test('starts with the score and best species of the current hour', () => {
  const { score, picks } = buildOutlook().currentHour;
  expect(selectAfterHours(buildTimeline(), 0)).toMatchObject({
    placeName: 'Lake Harriet',
    score: String(score),
    speciesName: picks[0].species.commonName,
  });
});

test('shows the forecast of each later hour', () => {
  const outlook = buildOutlook({
    hourly: buildHourly((hourOffset) => ({ tempC: hourOffset === 5 ? 27 : 20 })),
  });
  expect(selectAfterHours(buildTimeline({ outlook }), 5.9).conditions).toBe('27 °C');
});

test('keeps the fetch time as the "as of" time of later entries', () => {
  expect(selectAfterHours(buildTimeline(), 9).asOf).toBe('fetched 0, read 9');
});

test('names the next best window once the first has passed', () => {
  const timeline = buildTimeline();
  expect([0, 12].map((hourCount) => selectAfterHours(timeline, hourCount).bestWindow)).toEqual([
    'dusk',
    'dawn',
  ]);
});

test('marks the bars of the best window', () => {
  const { bars } = selectAfterHours(buildTimeline(), 0);
  expect(bars.flatMap(({ isBest }, index) => (isBest ? [index] : []))).toEqual([6, 7, 8, 9]);
});

test('replaces the figures with a message after 24 hours', () => {
  expect(selectWidgetContent(buildTimeline(), JUNE_MIDDAY + DAY_MS)).toEqual({
    kind: 'message',
    message: 'expired',
  });
});

test('shows conditions without a score where no species is known', () => {
  const timeline = buildTimeline({ outlook: buildOutlook({ speciesList: [] }) });
  expect(selectAfterHours(timeline, 0)).toMatchObject({ score: '', bars: [], conditions: '20 °C' });
});

test('contains no null when there is no weather', () => {
  expect(
    JSON.stringify(buildTimeline({ report: null, outlook: buildOutlook({ hourly: [] }) })),
  ).not.toContain('null');
});
