import type {
  Candidate,
  Identification,
  IdentificationMode,
  PhotoIssue,
} from '../../../domain/recognition';
import { classifyEmbedding } from './classifier';
import { classifyColor } from './color/classifyColor';
import { extractFeatures, refineEmbedding } from './extractFeatures';
import type { RgbImage } from './image';
import { isCandidateLabel, NO_SUBJECT_LABEL } from './labels';
import { estimateLength } from './length/estimateLength';
import { LURE_FAMILIES } from './lureFamilies';
import { measureSharpness } from './measureSharpness';
import type { Model } from './model';
import { findSimilarProducts } from './productIndex';
import { renderWholeView } from './views';

const CANDIDATE_COUNT = 3;
/** About 0.5% of the training photos score lower. */
const MIN_SHARPNESS = 0.018;

export async function identifyImage(
  model: Model,
  mode: IdentificationMode,
  image: RgbImage,
): Promise<Identification> {
  const features = await extractFeatures(model.encoder, image);
  const embedding = await refineEmbedding(model.encoder, image, features);
  const ranking = classifyEmbedding(mode === 'fish' ? model.species : model.lures, embedding);
  const candidates = ranking.filter(({ id }) => isCandidateLabel(id)).slice(0, CANDIDATE_COUNT);
  const issue = await findIssue(image, ranking);
  if (mode === 'fish') {
    const length = issue
      ? null
      : estimateLength(model.length, features.embedding, candidates[0]!.id);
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
      issue === 'noSubject' ? null : await classifyColor(model.color, image, features),
    similarProducts: issue ? [] : findSimilarProducts(model.products, embedding),
  };
}

async function findIssue(image: RgbImage, ranking: Candidate[]): Promise<PhotoIssue | null> {
  if (measureSharpness(await renderWholeView(image)) < MIN_SHARPNESS) return 'blurry';
  return ranking[0]?.id === NO_SUBJECT_LABEL ? 'noSubject' : null;
}
