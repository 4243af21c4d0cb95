import { act, fireEvent, screen } from '@testing-library/react-native';

import { fetchPosts } from '../../services/community/posts';
import { createAngler } from '../support/createAngler';
import { pressControl, renderApp } from '../support/renderApp';

test('a catch shared at 44.9731, -93.2654 is posted at 45.0, -93.3', async () => {
  const { uid, services, firestore } = await createAngler('Ana Author', {
    position: { lat: 44.9731, lon: -93.2654 },
  });
  await renderApp('/catch/new?speciesId=walleye', services);
  const shareSwitch = await screen.findByLabelText('Share with the community');

  await act(async () => fireEvent(shareSwitch, 'valueChange', true));
  await screen.findByText(/^Near /);
  await pressControl('Save catch');
  await screen.findByText('Synced');

  const { items } = await fetchPosts(firestore, { kind: 'authors', authorIds: [uid] }, null, 10);
  expect(items).toMatchObject([{ roundedLat: 45, roundedLon: -93.3 }]);
});
