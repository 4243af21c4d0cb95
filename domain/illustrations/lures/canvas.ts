import type { ColorPattern } from '../../lures';
import { drawGroup } from '../svg';

export const LURE_CANVAS_WIDTH = 300;
export const LURE_CANVAS_HEIGHT = 200;

/** Axis of symmetry of the lures that are drawn from above. */
export const CENTER_Y = LURE_CANVAS_HEIGHT / 2;

/** Returns the SVG fragments of one lure, back to front, with its line tie on the left. */
export type LureDrawing = (pattern: ColorPattern) => string[];

/** Rotates `layers` about the centre of the canvas. Positive `degrees` raise the line tie. */
export function rotateLayers(degrees: number, layers: string[]): string[] {
  const transform = `rotate(${degrees} ${LURE_CANVAS_WIDTH / 2} ${CENTER_Y})`;
  return [drawGroup({ transform }, ...layers)];
}
