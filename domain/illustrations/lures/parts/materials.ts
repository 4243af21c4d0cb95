import type { ColorPalette, ColorPattern } from '../../../lures';
import { defineLinearGradient, type GradientStop } from '../../svg';

export const WHITE = '#FFFFFF';
export const SHADOW = '#05080D';
/** Edge light that separates dark lures from a dark background. */
export const RIM_LIGHT = '#B9CDE3';
export const BLOOD_RED = '#D8262B';
export const LIGHT_STEEL = '#DCE5EE';
export const DARK_STEEL = '#66768A';
export const LIGHT_BRASS = '#F2CB5C';

/** References to the gradients that defineFills declares. */
export const FILLS = {
  paint: 'url(#paint)',
  plastic: 'url(#plastic)',
  steel: 'url(#steel)',
  brass: 'url(#brass)',
  clear: 'url(#clear)',
  shading: 'url(#shading)',
  gloss: 'url(#gloss)',
} as const;

function createMetalStops(light: string, medium: string, dark: string): GradientStop[] {
  return [
    [0, medium],
    [0.28, light],
    [0.5, medium],
    [0.68, dark],
    [1, medium],
  ];
}

/** Declares the gradients that `content` refers to, in the colours of `palette`. */
export function defineFills(content: string, { back, side, belly }: ColorPalette): string[] {
  const definitionsByFill = {
    [FILLS.paint]: defineLinearGradient('paint', [
      [0.14, back],
      [0.44, side],
      [0.62, side],
      [0.88, belly],
    ]),
    [FILLS.plastic]: defineLinearGradient('plastic', [
      [0, back],
      [0.35, side],
      [0.65, side],
      [1, belly],
    ]),
    [FILLS.steel]: defineLinearGradient('steel', createMetalStops(WHITE, '#BCC8D5', DARK_STEEL)),
    [FILLS.brass]: defineLinearGradient('brass', createMetalStops('#FFF4C2', '#E3B13C', '#94640F')),
    [FILLS.clear]: defineLinearGradient('clear', [
      [0, '#E4F3FF', 0.62],
      [1, '#9CC4E8', 0.24],
    ]),
    [FILLS.shading]: defineLinearGradient('shading', [
      [0, WHITE, 0.1],
      [0.22, WHITE, 0.42],
      [0.48, WHITE, 0],
      [0.52, SHADOW, 0],
      [1, SHADOW, 0.42],
    ]),
    [FILLS.gloss]: defineLinearGradient(
      'gloss',
      [
        [0.03, WHITE, 0],
        [0.28, WHITE, 0.75],
        [0.6, WHITE, 0.35],
        [0.95, WHITE, 0.05],
      ],
      { x1: 0, y1: 0, x2: 1, y2: 0 },
    ),
  };
  return Object.entries(definitionsByFill)
    .filter(([fill]) => content.includes(fill))
    .map(([, definition]) => definition);
}

/** Returns the solid colour of a head that is a separate part from the body. */
export function getHeadColor({ id, palette }: ColorPattern): string {
  return id === 'red-head' ? palette.accent : palette.side;
}

/** Returns a colour for ribs, seams and strand edges that contrasts with the body of `pattern`. */
export function getLineColor({ tone, palette }: ColorPattern): string {
  return tone === 'dark' ? RIM_LIGHT : palette.marking;
}
