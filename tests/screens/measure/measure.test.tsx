import 'react-native-gesture-handler/jestSetup';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { MeasureButton } from '../../../components/measure/MeasureButton';
import { ServicesContext } from '../../../hooks/useServices';
import { createI18n } from '../../../locales/i18n';

const PHOTO_LABEL = 'Your catch photo';

function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
}

async function openModal() {
  const onMeasured = jest.fn();
  render(
    <ServicesContext value={{ haptics: { playTap: jest.fn() } }}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <I18nextProvider i18n={createI18n()}>
          <MeasureButton photoUri="file:///photo.jpg" units="metric" onMeasured={onMeasured} />
        </I18nextProvider>
      </SafeAreaInsetsContext>
    </ServicesContext>,
  );
  pressControl('Measure on photo');
  fireEvent(await screen.findByTestId('measure-canvas'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
  return onMeasured;
}

function loadPhoto() {
  fireEvent(screen.getByLabelText(PHOTO_LABEL), 'load', {
    nativeEvent: { source: { width: 1000, height: 500 } },
  });
}

function adjustHandle(name, actionName, count) {
  for (let index = 0; index < count; index++) {
    fireEvent(screen.getByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName } });
  }
}

/** With screen reader actions, marks a fish of 63% and a reference of 21% of the photo's width. */
async function markPhoto() {
  const onMeasured = await openModal();
  loadPhoto();
  adjustHandle('Nose', 'decrement', 3);
  pressControl('Next');
  adjustHandle('Second end', 'increment', 1);
  return onMeasured;
}

test('reports a fish of three can heights in centimetres', async () => {
  const onMeasured = await markPhoto();
  pressControl('Can', 'radio');
  pressControl('Use 34.5 cm');
  expect(onMeasured).toHaveBeenCalledWith(34.5);
});

test('updates the result as a length is typed', async () => {
  await markPhoto();
  pressControl('Lure', 'radio');
  fireEvent.changeText(screen.getByLabelText('Lure length'), '14');
  expect(screen.getByText('42 cm')).toBeOnTheScreen();
});

test('explains a length that is not a number', async () => {
  await markPhoto();
  fireEvent.changeText(screen.getByLabelText('Card length'), '8..5');
  expect(screen.getByText('Type a number above 0.')).toBeOnTheScreen();
});

test('offers no length from handles that were never moved', async () => {
  await openModal();
  loadPhoto();
  expect(screen.getByRole('button', { name: 'Drag the handles first' })).toBeDisabled();
});

test('announces the position of a handle after a vertical action', async () => {
  await openModal();
  loadPhoto();
  adjustHandle('Tail', 'moveUp', 2);
  expect(screen.getByRole('adjustable', { name: 'Tail' })).toHaveAccessibilityValue({
    text: '80% from the left, 48% from the top',
  });
});

test('keeps both lines after a return to the first step', async () => {
  await markPhoto();
  pressControl('Back');
  pressControl('Next');
  expect(screen.getByRole('button', { name: 'Use 26 cm' })).toBeEnabled();
});

test('explains a photo that cannot be opened', async () => {
  await openModal();
  fireEvent(screen.getByLabelText(PHOTO_LABEL), 'error', { nativeEvent: { error: 'Not found' } });
  expect(screen.getByText('Couldn’t open the photo')).toBeOnTheScreen();
});
