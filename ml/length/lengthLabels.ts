import { join } from 'node:path';

import { findSpecies } from '../../data/species';
import type { Species } from '../../domain/species';
import { readLabelTable } from '../photos/readLabelTable';
import type { LabelledPhoto } from '../photos/readPhotos';

export interface LengthLabel {
  species: Species;
  lengthCm: number;
}

/** Returns those of `photos` that show a known species and have a model-labelled total length. */
export function attachLengthLabels<Photo extends LabelledPhoto>(
  photos: Photo[],
): (Photo & LengthLabel)[] {
  const findLabel = readLabelTable(join(__dirname, 'labels.csv'));
  return photos.flatMap((photo) => {
    const species = findSpecies(photo.label);
    const label = findLabel(photo.path);
    return species && label ? [{ ...photo, species, lengthCm: Number(label) }] : [];
  });
}
