import type {
  Candidate,
  Identification,
  IdentificationMode,
  PhotoIssue,
} from '../../../domain/recognition';
import { classifyEmbedding } from './classifier';
import { classifyColor } from './color/classifyColor';
import type { PhotoFeatures } from './extractFeatures';
import type { RgbImage } from './image';
import { isCandidateLabel, NO_SUBJECT_LABEL } from './labels';
import { estimateLength } from './length/estimateLength';
import { LURE_FAMILIES } from './lureFamilies';
import { measureSharpness } from './measureSharpness';
import type { Heads } from './model';
import { findSimilarProducts } from './productIndex';
import { renderWholeView } from './views';

const CANDIDATE_COUNT = 3;
/** About 0.5% of the training photos score lower. */
const MIN_SHARPNESS = 0.018;

/** Applies `heads` to the `features` of `image`. */
export async function interpretFeatures(
  heads: Heads,
  mode: IdentificationMode,
  image: RgbImage,
  features: PhotoFeatures,
): Promise<Identification> {
  const ranking = classifyEmbedding(
    mode === 'fish' ? heads.species : heads.lures,
    features.embedding,
  );
  const candidates = ranking.filter(({ id }) => isCandidateLabel(id)).slice(0, CANDIDATE_COUNT);
  const issue = await findIssue(image, ranking);
  if (mode === 'fish') {
    const length = issue
      ? null
      : estimateLength(heads.length, features.embedding, candidates[0]!.id);
    return { mode, candidates, issue, length };
  }
  return {
    mode,
    candidates: candidates.map((candidate) => ({
      ...candidate,
      lureTypeIds: LURE_FAMILIES[candidate.id]!,
    })),
    issue,
    colorPatternId:
      issue === 'noSubject' ? null : await classifyColor(heads.color, image, features),
    similarProducts: issue ? [] : findSimilarProducts(heads.products, features.embedding),
  };
}

async function findIssue(image: RgbImage, ranking: Candidate[]): Promise<PhotoIssue | null> {
  if (measureSharpness(await renderWholeView(image)) < MIN_SHARPNESS) return 'blurry';
  return ranking[0]?.id === NO_SUBJECT_LABEL ? 'noSubject' : null;
}
