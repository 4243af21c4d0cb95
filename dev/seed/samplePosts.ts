import type { Catch } from '../../domain/catches';
import { getMediaKey } from '../../domain/media';
import { HOUR_MS } from '../../domain/time';
import { createSampleRecords } from './createSampleRecords';

export const SAMPLE_ANGLERS = [
  { uid: 'seed-maya', displayName: 'Maya Okafor', isPro: true, area: { lat: 44.9, lon: -93.6 } },
  { uid: 'seed-tou', displayName: 'Tou Vang', isPro: false, area: { lat: 45, lon: -93.5 } },
  {
    uid: 'seed-ingrid',
    displayName: 'Ingrid Sørensen',
    isPro: false,
    area: { lat: 44.9, lon: -93.3 },
  },
  { uid: 'seed-walt', displayName: 'Walt Kowalski', isPro: true, area: { lat: 45.1, lon: -93.6 } },
  {
    uid: 'seed-alejandra',
    displayName: 'Alejandra Villanueva-Bergstrom',
    isPro: false,
    area: { lat: 44.9, lon: -93.8 },
  },
] as const;

/** In the order of the species and lures of createSampleRecords. */
const CAPTIONS = [
  'Ripped it free of the milfoil and she hit on the fall. Outside weed edge, first light.',
  'They moved up as the sun went down. Short hops, then let it sit.',
  'My daughter picked the lure and outfished me all afternoon.',
  'Twitch, twitch, long pause. Use a leader!',
  'Bouncing it off the rocks was the only way to get a bite.',
  '',
  'Skipped it way back under a dock. Released to grow.',
  'Suspended halfway down. Count to five and reel slowly.',
  'Trolled the windy shore after dark.',
  'Found a whole school on the sand flat.',
  'Three years of casting, and she ate right at the boat. Still shaking.',
  'Cloudy and breezy, and they were chasing everything.',
  'Vertical jigging on the first drop-off.',
  'Small spinner, light line, big fun.',
];

const HOURS_BETWEEN_CATCHES = 19;

/** Returns shared catches of the SAMPLE_ANGLERS in turn, newest first. One has no photo. */
export function createSharedCatches(time: number): Catch[] {
  return createSampleRecords(CAPTIONS.length).catches.map((sampleCatch, index) => {
    const { uid, area } = SAMPLE_ANGLERS[index % SAMPLE_ANGLERS.length] ?? SAMPLE_ANGLERS[0];
    const caption = CAPTIONS[index] ?? '';
    return {
      ...sampleCatch,
      userId: uid,
      caughtAt: time - (2 + index * HOURS_BETWEEN_CATCHES) * HOUR_MS,
      mediaKey: caption === '' ? null : getMediaKey(uid, `${sampleCatch.id}.jpg`),
      shared: true,
      sharedArea: area,
      caption,
    };
  });
}

/** The newest sample post, which has SAMPLE_COMMENTS. */
export const SAMPLE_POST_ID = 'seed-maya_catch-0';

export const SAMPLE_COMMENTS = [
  { userId: 'seed-tou', text: 'Nice fish! Did you have a trailer on it?' },
  { userId: 'seed-maya', text: 'A small paddle tail. They wouldn’t touch it without one.' },
  { userId: 'seed-alejandra', text: 'Same pattern worked for me last weekend.' },
];
