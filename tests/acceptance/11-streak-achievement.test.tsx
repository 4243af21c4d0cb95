import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressControl, renderApp } from '../support/renderApp';

async function logCatchAt(isoTime) {
  await act(async () => router.push('/catch/new?speciesId=bluegill'));
  await pressControl(/^Time, /);
  await act(async () =>
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(isoTime)),
  );
  await pressControl('Save catch');
  await screen.findByText('Catch saved');
}

test('catches on three consecutive days unlock the 3-day streak badge', async () => {
  await renderApp('/badges');
  expect(await screen.findByRole('button', { name: '3-day streak, 0 of 3' })).toBeOnTheScreen();

  // The phone's clocks go forward on March 10.
  await logCatchAt('2024-03-09T23:30-06:00');
  await pressControl('Back');
  await logCatchAt('2024-03-10T23:30-05:00');
  await pressControl('Back');
  await logCatchAt('2024-03-11T00:15-05:00');

  expect(await screen.findByText('3-day streak!')).toBeOnTheScreen();
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: '3-day streak, Earned' })).toBeOnTheScreen();
});
