import { getColorPattern } from '../../../data/colorPatterns';
import type { ColorPatternId, LureTypeId } from '../../lures';
import { createSvgDocument } from '../svg';
import { LURE_CANVAS_HEIGHT, LURE_CANVAS_WIDTH, type LureDrawing } from './canvas';
import { FLY_DRAWINGS } from './families/flies';
import { HARD_BAIT_DRAWINGS } from './families/hardBaits';
import { ICE_DRAWINGS } from './families/ice';
import { JIG_DRAWINGS } from './families/jigs';
import { METAL_DRAWINGS } from './families/metal';
import { SALTWATER_DRAWINGS } from './families/saltwater';
import { SOFT_BAITFISH_DRAWINGS } from './families/softBaitfish';
import { SOFT_CREATURE_DRAWINGS } from './families/softCreatures';
import { SOFT_WORM_DRAWINGS } from './families/softWorms';
import { TOPWATER_DRAWINGS } from './families/topwater';
import { TROLLING_DRAWINGS } from './families/trolling';
import { WIRE_BAIT_DRAWINGS } from './families/wireBaits';
import { defineFills } from './parts/materials';

const DRAWINGS_BY_LURE_TYPE_ID: Record<LureTypeId, LureDrawing> = {
  ...HARD_BAIT_DRAWINGS,
  ...TOPWATER_DRAWINGS,
  ...SOFT_WORM_DRAWINGS,
  ...SOFT_BAITFISH_DRAWINGS,
  ...SOFT_CREATURE_DRAWINGS,
  ...JIG_DRAWINGS,
  ...WIRE_BAIT_DRAWINGS,
  ...METAL_DRAWINGS,
  ...TROLLING_DRAWINGS,
  ...ICE_DRAWINGS,
  ...SALTWATER_DRAWINGS,
  ...FLY_DRAWINGS,
};

/** Returns a 3:2 SVG document with a transparent background. */
export function renderLureSvg(lureTypeId: LureTypeId, colorPatternId: ColorPatternId): string {
  const pattern = getColorPattern(colorPatternId);
  const content = DRAWINGS_BY_LURE_TYPE_ID[lureTypeId](pattern).join('');
  return createSvgDocument(
    LURE_CANVAS_WIDTH,
    LURE_CANVAS_HEIGHT,
    ...defineFills(content, pattern.palette),
    content,
  );
}
