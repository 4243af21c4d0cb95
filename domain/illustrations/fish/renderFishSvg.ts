import { findFishArt } from '../../../data/fishArt/findFishArt';
import { TEMPERATE_BASS } from '../../../data/fishArt/shapes/sunfishes';
import { measureBounds } from '../geometry';
import { createSvgDocument, drawGroup } from '../svg';
import { type BodyProfile, createBodyProfile } from './bodyProfile';
import { traceOutline } from './curves';
import { createFins, type FinSet, listFins } from './finGeometry';
import { createFill, createStroke, Definitions, renderPath } from './paint';
import { renderBody } from './renderBody';
import { renderFinsBehindBody, renderPectoralFin, renderTail, traceFins } from './renderFins';
import { renderFace, renderMouthCavity, traceEyes, traceGillCover } from './renderHead';
import type { FishArt, FishShape } from './types';

export const FISH_CANVAS_WIDTH = 400;
export const FISH_CANVAS_HEIGHT = 200;

const CANVAS_MARGIN = 5;
const SILHOUETTE_COLOR = '#2C4566';
const SILHOUETTE_DETAIL_COLOR = '#172845';

interface FishSvgOptions {
  isSilhouette?: boolean;
  /** Omits the scales, which are much of the path data and invisible at a small size. */
  isThumbnail?: boolean;
}

/** Holds at most four documents for each species, since unknown ids share one key. */
const svgCache = new Map<string, string>();

/**
 * Returns an SVG document with a transparent background. An unknown speciesId gives a generic
 * silhouette.
 */
export function renderFishSvg(
  speciesId: string | null,
  { isSilhouette = false, isThumbnail = false }: FishSvgOptions = {},
): string {
  const art = findFishArt(speciesId);
  const drawingId = art && speciesId ? speciesId : 'generic';
  const cacheKey = `${drawingId} ${isSilhouette} ${isThumbnail}`;
  const svg = svgCache.get(cacheKey) ?? buildFishSvg(art, drawingId, { isSilhouette, isThumbnail });
  svgCache.set(cacheKey, svg);
  return svg;
}

function buildFishSvg(
  art: FishArt | null,
  drawingId: string,
  { isSilhouette, isThumbnail }: FishSvgOptions,
): string {
  const fullShape = art?.shape ?? TEMPERATE_BASS;
  const shape = isThumbnail ? { ...fullShape, scaleSize: undefined } : fullShape;
  const body = createBodyProfile(shape, art?.depthScale);
  const fins = createFins(shape, body);
  const outline = traceOutline(body.outline) + traceFins(listFins(fins)) + (shape.billPath ?? '');
  const definitions = new Definitions(drawingId);
  const drawing =
    art && !isSilhouette
      ? renderColoredFish({ ...art, shape }, body, fins, definitions)
      : renderSilhouette(shape, body, outline);
  const transform = fitToCanvas(outline + (shape.barbelPath ?? ''), art?.isMirrored);
  return createSvgDocument(
    FISH_CANVAS_WIDTH,
    FISH_CANVAS_HEIGHT,
    definitions.render(),
    drawGroup({ transform, 'stroke-linecap': 'round', 'stroke-linejoin': 'round' }, drawing),
  );
}

function renderColoredFish(
  art: FishArt,
  body: BodyProfile,
  fins: FinSet,
  definitions: Definitions,
): string {
  return [
    renderFinsBehindBody(art, fins, definitions),
    renderMouthCavity(art.shape, body),
    renderBody(art, body, definitions),
    renderTail(art, fins.tail, definitions),
    renderPectoralFin(art, fins.pectoral),
    renderFace(art, body),
  ].join('');
}

function renderSilhouette(shape: FishShape, body: BodyProfile, outline: string): string {
  return [
    renderPath(outline, createFill(SILHOUETTE_COLOR)),
    renderPath(shape.barbelPath ?? '', createFill(SILHOUETTE_COLOR)),
    renderPath(
      traceGillCover(shape, body) + traceEyes(shape, body, 0.6),
      createStroke(SILHOUETTE_DETAIL_COLOR, 0.8),
    ),
  ].join('');
}

/** Returns the transform that centres outline on the canvas at the largest size that fits. */
function fitToCanvas(outline: string, isMirrored = false): string {
  const { x, y, width, height } = measureBounds(outline);
  const scale = Math.min(
    (FISH_CANVAS_WIDTH - 2 * CANVAS_MARGIN) / width,
    (FISH_CANVAS_HEIGHT - 2 * CANVAS_MARGIN) / height,
  );
  const scaleX = isMirrored ? -scale : scale;
  const offsetX = FISH_CANVAS_WIDTH / 2 - scaleX * (x + width / 2);
  const offsetY = FISH_CANVAS_HEIGHT / 2 - scale * (y + height / 2);
  return `matrix(${[scaleX, 0, 0, scale, offsetX, offsetY].map((value) => value.toFixed(3)).join(' ')})`;
}
