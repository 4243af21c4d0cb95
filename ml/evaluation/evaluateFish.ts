import { findSpecies, findSpeciesAt } from '../../data/species';
import { isConfident, rerankByRegion, type Identification } from '../../domain/recognition';
import {
  createRecognizer,
  type Recognizer,
} from '../../functions/src/recognition/createRecognizer';
import { readHead } from '../../functions/src/recognition/model';
import { NOT_FISH_LABEL, readPhotos } from '../photos/readPhotos';
import { blurPhoto, type BlurKind } from './blurPhoto';
import {
  calculateShare,
  findBenchmarkLabels,
  identifyImages,
  measureAccuracy,
  measureAccuracyByLabel,
  type Outcome,
} from './outcomes';
import type { Report } from './report';

/** The photos have no position, so each is re-ranked at every one of these where its species occurs. */
const SIMULATED_POSITIONS = {
  minneapolis: { lat: 45, lon: -93.3 },
  newYork: { lat: 40.7, lon: -74 },
  houston: { lat: 29.7, lon: -95.3 },
  denver: { lat: 39.7, lon: -105 },
  seattle: { lat: 47.6, lon: -122.3 },
  amsterdam: { lat: 52.4, lon: 4.9 },
};

/** Measures fish identification on the test split of `photoDirectories`. */
export async function evaluateFish(
  photoDirectories: string[],
  modelDirectory: string,
): Promise<Report> {
  const recognizer = createRecognizer(modelDirectory);
  const { labels } = await readHead(modelDirectory, 'species');
  const photos = readPhotos(photoDirectories, 'fish');
  const benchmarkLabels = findBenchmarkLabels(photos);
  const outcomes = await identifyImages(
    recognizer,
    'fish',
    photos.filter(({ split }) => split === 'test'),
  );
  const species = outcomes.filter(({ label }) => findSpecies(label));
  const benchmark = species.filter(({ label }) => benchmarkLabels.has(label));
  const known = species.filter(({ label }) => labels.includes(label));
  return {
    summary: {
      benchmarkSpecies: measureAccuracy(benchmark),
      rerankedByRegion: measureAccuracy(rerankAtSimulatedPositions(benchmark)),
      allKnownSpecies: measureAccuracy(known),
      unknownSpecies: measureRejection(species.filter(({ label }) => !labels.includes(label))),
      noFish: measureRejection(outcomes.filter(({ label }) => label === NOT_FISH_LABEL)),
      defocused: measureRejection(await identifyBlurred(recognizer, benchmark, 'defocus')),
      shaken: measureRejection(await identifyBlurred(recognizer, benchmark, 'shake')),
    },
    byLabel: measureAccuracyByLabel(known),
  };
}

function measureRejection(outcomes: Outcome[]): { count: number; notSure: number } {
  return {
    count: outcomes.length,
    notSure: calculateShare(outcomes, ({ identification }) => !isConfident(identification)),
  };
}

async function identifyBlurred(
  recognizer: Recognizer,
  originals: Outcome[],
  kind: BlurKind,
): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const { path, label } of originals) {
    outcomes.push({
      path,
      label,
      identification: await recognizer.identify('fish', await blurPhoto(path, kind)),
    });
  }
  return outcomes;
}

function rerankAtSimulatedPositions(outcomes: Outcome[]): Outcome[] {
  return Object.values(SIMULATED_POSITIONS).flatMap((position) => {
    const localIds = new Set<string>(findSpeciesAt(position).map(({ id }) => id));
    const rerankIdentification = ({ candidates, issue }: Identification): Identification => ({
      mode: 'fish',
      candidates: rerankByRegion(candidates, (id) => localIds.has(id)),
      issue,
      length: null,
    });
    return outcomes
      .filter(({ label }) => localIds.has(label))
      .map((outcome) => ({
        ...outcome,
        identification: rerankIdentification(outcome.identification),
      }));
  });
}
