import { runInNewContext } from 'node:vm';

import * as modifiers from '@expo/ui/swift-ui/modifiers';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { createWidgetService } from '../../../services/device/widget/createWidgetService';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const TEXTS = {
  placeName: 'Lake Harriet',
  score: '84',
  rating: 'Good bite',
  speciesName: 'Walleye',
  bestWindow: 'Best: Today at dusk',
  conditions: '68°F · wind 6 mph',
  asOf: 'as of 13:05',
};
const OUTLOOK = { kind: 'outlook', ...TEXTS, bars: [{ score: 84, isBest: true }] };

/** Evaluates the compiled layout with only the kinds of global that the widget extension has. */
function drawIosWidget(isWide) {
  const layoutSource = createWidget.mock.lastCall[1];
  const [entries = []] = createWidget.mock.results.at(-1).value.updateTimeline.mock.lastCall ?? [];
  const createNode = (type, props) => ({ type, props });
  const viewNames = ['HStack', 'VStack', 'Text', 'Image', 'Spacer', 'RoundedRectangle'];
  const drawLayout = runInNewContext(`(${layoutSource})`, {
    ...modifiers,
    ...Object.fromEntries(viewNames.map((name) => [name, name])),
    _jsx: createNode,
    _jsxs: createNode,
  });
  const entry = entries.findLast(({ date }) => date <= Date.now());
  return drawLayout(entry?.props ?? {}, { widgetFamily: isWide ? 'systemMedium' : 'systemSmall' });
}

async function drawAndroidWidget(isWide) {
  const [runHeadlessTask] = registerWidgetTaskHandler.mock.lastCall;
  const renderWidget = jest.fn();
  await runHeadlessTask({ widgetInfo: { width: isWide ? 320 : 180 }, renderWidget });
  return buildWidgetTree(renderWidget.mock.lastCall[0]);
}

async function drawWidget({ isWide = true } = {}) {
  return JSON.stringify(
    await Platform.select({ ios: drawIosWidget, android: drawAndroidWidget })(isWide),
  );
}

beforeEach(() => AsyncStorage.clear());

test('a wide widget draws every text of the current entry', async () => {
  const futureEntry = {
    time: Date.now() + 3_600_000,
    content: { kind: 'message', message: 'Expired' },
  };
  await createWidgetService().updateTimeline([{ time: 0, content: OUTLOOK }, futureEntry]);

  const drawing = await drawWidget();

  expect(Object.values(TEXTS).filter((text) => !drawing.includes(`"${text}"`))).toEqual([]);
});

test('a narrow widget omits the chart', async () => {
  await createWidgetService().updateTimeline([{ time: 0, content: OUTLOOK }]);

  expect(await drawWidget({ isWide: false })).not.toContain(`"${TEXTS.bestWindow}"`);
});

test('a message entry draws its message', async () => {
  await createWidgetService().updateTimeline([
    { time: 0, content: { kind: 'message', message: 'Expired' } },
  ]);

  expect(await drawWidget()).toContain('"Expired"');
});

test('a placeholder is drawn before there is a timeline', async () => {
  createWidgetService();

  expect(await drawWidget()).toContain(
    Platform.select({ ios: 'fish.fill', android: 'Open Riffle' }),
  );
});
