/**
 * Drawing units: the fish faces left, x runs from 0 at the snout to 100 at the base of the tail,
 * and y points down from the body axis. A `level` is a height within the body at a given x, from
 * 0 on the back to 100 on the belly.
 */

/** A dorsal or anal fin. */
export interface MedianFin {
  base: [startX: number, endX: number];
  /** Ray lengths at equal steps along the base. */
  heights: number[];
  /** Omitted for a soft-rayed fin. */
  spineCount?: number;
  /** Backward tilt of the first and last rays, in degrees from vertical. */
  rake?: [first: number, last: number];
}

export type TailKind = 'round' | 'square' | 'notched' | 'forked' | 'lunate' | 'heterocercal';
export type PairedFinKind = 'round' | 'pointed' | 'sickle';

export interface FishShape {
  /** Distance from the axis up to the back at each of PROFILE_STATIONS. */
  back: number[];
  /** Distance from the axis down to the belly at each of PROFILE_STATIONS. */
  belly: number[];
  headLength: number;
  eyes: { x: number; level: number; radius: number }[];
  /** Corner of the mouth. A negative jawOffset moves the lower jaw ahead of the snout. */
  mouth: { x: number; level: number; jawOffset: number; lipWidth: number; hasTeeth?: boolean };
  dorsalFins: MedianFin[];
  analFins: MedianFin[];
  adiposeFinX?: number;
  finletStartX?: number;
  tail: { kind: TailKind; length: number; halfSpan: number };
  /** angle is in degrees below horizontal. */
  pectoralFin: { kind: PairedFinKind; length: number; level: number; angle: number };
  pelvicFin: { x: number; length: number };
  /** Omitted for skin with no visible scales. */
  scaleSize?: number;
  /** SVG path data. */
  barbelPath?: string;
  /** SVG path data of a bill or paddle ahead of the snout. */
  billPath?: string;
}

/** On the body, top and bottom are levels. On fins they are y coordinates. */
export type Area = [left: number, right: number, top: number, bottom: number];

interface Paint {
  color: string;
  opacity?: number;
  haloColor?: string;
}

/** Marks scattered over an area, `gap` apart. `stretch` is their ratio of width to height. */
export interface ScatterMarking extends Paint {
  kind: 'spots' | 'blotches' | 'squiggles' | 'crosses';
  area: Area;
  size: number;
  gap: number;
  stretch?: number;
  /** Variation in position and size, from 0 to 1. */
  jitter?: number;
}

/** Marks repeated at equal steps across an area. `jitter` (0 to 1) roughens their edges. */
export interface RepeatMarking extends Paint {
  kind: 'bars' | 'stripes' | 'scutes';
  area: Area;
  size: number;
  count: number;
  jitter?: number;
  slant?: number;
}

/** One ellipse that fills an area: sharp-edged for a patch, fading outwards for a tint. */
export interface EllipseMarking extends Paint {
  kind: 'patch' | 'tint';
  area: Area;
}

export type Marking = ScatterMarking | RepeatMarking | EllipseMarking;

export interface FishArt {
  shape: FishShape;
  /** Multiplies the body depth of shape. */
  depthScale?: number;
  /** Right-eyed flatfish face right. */
  isMirrored?: boolean;
  bodyColors: [back: string, flank: string, belly: string];
  finColor: string;
  dorsalColor?: string;
  /** Colour of the pectoral, pelvic and anal fins. */
  lowerFinColor?: string;
  pectoralColor?: string;
  finletColor?: string;
  /** Colour of the front edge of the lower fins, as on a char. */
  leadingEdgeColor?: string;
  tailEdgeColor?: string;
  lateralLineColor?: string;
  barbelColor?: string;
  irisColor?: string;
  markings: Marking[];
  /** Markings of the dorsal and anal fins. */
  finMarkings?: Marking[];
  tailMarkings?: Marking[];
}
