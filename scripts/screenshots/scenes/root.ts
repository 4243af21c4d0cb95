import type { Scene } from '../scene';

export async function createScenes(): Promise<Scene[]> {
  return [
    { name: 'not-found', path: '/no-such-screen', expectedText: 'Nothing biting here' },
    {
      name: 'crash',
      prepareContext: (context) =>
        context.addInitScript(() => {
          window.overrideRiffleServices = ({ storage }) => {
            storage.getItem = () => Promise.reject(new Error('Simulated storage failure'));
          };
        }),
      expectedText: 'We hit a snag',
    },
  ];
}
