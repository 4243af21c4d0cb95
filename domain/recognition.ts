import { sumBy } from './arithmetic';

export const IDENTIFICATION_MODES = ['fish', 'lure'] as const;
export type IdentificationMode = (typeof IDENTIFICATION_MODES)[number];

/** The lowest confidence at which the first candidate is presented as the answer. */
export const CONFIDENCE_THRESHOLD = 0.5;

/** Prior weight of a species outside its recorded range, relative to a species inside it. */
const OUT_OF_RANGE_WEIGHT = 0.15;

export interface Candidate {
  id: string;
  /** A conservative estimate of the probability that `id` is correct. */
  confidence: number;
}

/** A family of lure types that a photo cannot separate. `id` is the family id. */
export interface LureCandidate extends Candidate {
  /** The family's lure type ids, the default choice first. Never empty. */
  lureTypeIds: string[];
}

export type PhotoIssue = 'blurry' | 'noSubject';

export interface LengthEstimate {
  lengthCm: number;
  minCm: number;
  maxCm: number;
}

export interface SimilarProduct {
  brand: string;
  model: string;
  /** Cosine similarity, at most 1, between the photo and the product's photos. */
  similarity: number;
}

export interface FishIdentification {
  mode: 'fish';
  /** The top 3 species ids, in descending confidence. */
  candidates: Candidate[];
  issue: PhotoIssue | null;
  length: LengthEstimate | null;
}

export interface LureIdentification {
  mode: 'lure';
  /** The top 3 families, in descending confidence. */
  candidates: LureCandidate[];
  issue: PhotoIssue | null;
  colorPatternId: string | null;
  /** In descending similarity. */
  similarProducts: SimilarProduct[];
}

export type Identification = FishIdentification | LureIdentification;

/** Returns false when the result must be presented as "Not sure". */
export function isConfident(identification: Pick<Identification, 'candidates' | 'issue'>): boolean {
  const confidence = identification.candidates[0]?.confidence ?? 0;
  return identification.issue === null && confidence >= CONFIDENCE_THRESHOLD;
}

/**
 * Applies the angler's region as a prior to species `candidates` and sorts them again.
 *
 * The probability outside `candidates` keeps its full weight, so a local species gains confidence
 * only in proportion to its share of what remains.
 */
export function rerankByRegion(
  candidates: readonly Candidate[],
  occursLocally: (speciesId: string) => boolean,
): Candidate[] {
  const weighted = candidates.map(({ id, confidence }) => ({
    id,
    confidence: occursLocally(id) ? confidence : confidence * OUT_OF_RANGE_WEIGHT,
  }));
  const totalWeight = 1 - (sumConfidence(candidates) - sumConfidence(weighted));
  return weighted
    .map(({ id, confidence }) => ({ id, confidence: confidence / totalWeight }))
    .sort((left, right) => right.confidence - left.confidence);
}

function sumConfidence(candidates: readonly Candidate[]): number {
  return sumBy(candidates, ({ confidence }) => confidence);
}
