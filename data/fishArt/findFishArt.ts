import type { FishArt } from '../../domain/illustrations/fish/types';
import { ANCIENT_FISH_ART } from './ancientFishes';
import { BASS_ART } from './basses';
import { CARP_ART } from './carps';
import { CATFISH_ART } from './catfishes';
import { COD_ART } from './cods';
import { DRUM_ART } from './drums';
import { FLATFISH_ART } from './flatfishes';
import { INSHORE_FISH_ART } from './inshoreFishes';
import { PANFISH_ART } from './panfishes';
import { PELAGIC_FISH_ART } from './pelagicFishes';
import { PERCH_AND_PIKE_ART } from './perchesAndPikes';
import { REEF_FISH_ART } from './reefFishes';
import { SALMON_ART } from './salmons';
import { TROUT_ART } from './trouts';

const ART_BY_SPECIES_ID = new Map(
  [
    ANCIENT_FISH_ART,
    BASS_ART,
    CARP_ART,
    CATFISH_ART,
    COD_ART,
    DRUM_ART,
    FLATFISH_ART,
    INSHORE_FISH_ART,
    PANFISH_ART,
    PELAGIC_FISH_ART,
    PERCH_AND_PIKE_ART,
    REEF_FISH_ART,
    SALMON_ART,
    TROUT_ART,
  ].flatMap((artById) => Object.entries(artById)),
);

export function findFishArt(speciesId: string | null): FishArt | null {
  return speciesId === null ? null : (ART_BY_SPECIES_ID.get(speciesId) ?? null);
}
