import { createSampleRecords } from '../../../dev/seed/createSampleRecords';
import { PRO_LOGIN } from '../../../dev/seed/testLogins';
import type { Scene } from '../scene';

export async function createScenes(): Promise<Scene[]> {
  const profile = { path: '/profile', height: 2100 };
  return [
    { ...profile, name: 'profile', records: createSampleRecords(), expectedText: 'Your fishing' },
    { ...profile, name: 'profile-pro', login: PRO_LOGIN, expectedText: PRO_LOGIN.displayName },
    { name: 'privacy', path: '/privacy', height: 1500, expectedText: 'Your spots stay yours.' },
    { name: 'credits', path: '/credits', height: 1700, expectedText: 'Open-Meteo' },
  ];
}
