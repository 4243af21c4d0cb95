import { screen } from '@testing-library/react-native';

import { SPECIES } from '../../data/species';
import { renderApp } from '../support/renderApp';

test('an empty log shows every species as uncaught and prompts for a first catch', async () => {
  await renderApp('/log');

  expect(await screen.findByRole('button', { name: 'Log your first catch' })).toBeOnTheScreen();
  expect(screen.getByTestId('collection-total')).toHaveTextContent(`0of ${SPECIES.length} species`);
  expect(screen.getAllByLabelText(/tier, locked$/)).toHaveLength(5);
  expect(await screen.findByRole('button', { name: 'Bluegill, Not caught yet' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /, \d+ catch/ })).toBeNull();
});
