export const LURE_CATEGORIES = [
  'hard-bait',
  'topwater',
  'soft-plastic',
  'jig',
  'wire-bait',
  'metal',
  'trolling',
  'ice',
  'saltwater',
  'fly',
] as const;
export type LureCategory = (typeof LURE_CATEGORIES)[number];

/** Grouped in the order of LURE_CATEGORIES. */
export const LURE_TYPE_IDS = [
  'crankbait',
  'squarebill-crankbait',
  'deep-diving-crankbait',
  'shad-crankbait',
  'lipless-crankbait',
  'jerkbait',
  'floating-minnow',
  'jointed-swimbait',
  'glide-bait',
  'spybait',

  'popper',
  'walking-bait',
  'prop-bait',
  'plopper',
  'topwater-crawler',
  'wakebait',
  'hollow-body-frog',

  'straight-tail-worm',
  'ribbon-tail-worm',
  'stick-worm',
  'paddle-tail-swimbait',
  'soft-jerkbait',
  'curly-tail-grub',
  'tube',
  'soft-craw',
  'creature-bait',
  'soft-lizard',
  'soft-bug',
  'soft-bluegill',

  'flipping-jig',
  'football-jig',
  'swim-jig',
  'jig-head',
  'ned-rig',
  'bucktail-jig',
  'marabou-jig',

  'spinnerbait',
  'buzzbait',
  'bladed-jig',
  'inline-spinner',
  'underspin',
  'umbrella-rig',

  'casting-spoon',
  'weedless-spoon',
  'jigging-spoon',
  'blade-bait',
  'tail-spinner',

  'trolling-plug',
  'banana-plug',
  'trolling-spoon',
  'trolling-skirt',
  'worm-harness',

  'ice-jig',
  'balance-jig',

  'metal-jig',
  'sinking-pencil',
  'soft-shrimp',
  'squid-jig',
  'tai-rubber',

  'dry-fly',
  'wet-fly',
  'nymph',
  'streamer',
  'popping-bug',
] as const;
export type LureTypeId = (typeof LURE_TYPE_IDS)[number];

export const TECHNIQUES = [
  'steady-retrieve',
  'twitching',
  'topwater',
  'bottom-fishing',
  'flipping',
  'finesse',
  'jigging',
  'trolling',
  'drifting',
  'ice-fishing',
  'fly-fishing',
] as const;
export type Technique = (typeof TECHNIQUES)[number];

export const LURE_CONDITIONS = [
  'clear-water',
  'stained-water',
  'muddy-water',
  'cold-water',
  'warm-water',
  'shallow',
  'deep',
  'weeds',
  'rocks',
  'wood',
  'docks',
  'open-water',
  'current',
  'low-light',
  'windy',
  'saltwater',
] as const;
export type LureCondition = (typeof LURE_CONDITIONS)[number];

/** The part of the water column in which a lure works. */
export const LURE_DEPTHS = ['surface', 'shallow', 'mid-depth', 'deep', 'bottom', 'any'] as const;
export type LureDepth = (typeof LURE_DEPTHS)[number];

export const COLOR_PATTERN_IDS = [
  'shad',
  'silver',
  'blue-chrome',
  'gold',
  'perch',
  'bluegill',
  'rainbow-trout',
  'green-pumpkin',
  'brown-craw',
  'pearl-white',
  'chartreuse',
  'firetiger',
  'orange',
  'red-craw',
  'red-head',
  'pink',
  'black-blue',
  'junebug',
] as const;
export type ColorPatternId = (typeof COLOR_PATTERN_IDS)[number];

export type ColorTone = 'natural' | 'bright' | 'dark';

/** Colours as #RRGGBB. */
export interface ColorPalette {
  back: string;
  side: string;
  belly: string;
  /** Bars, spots and pepper. */
  marking: string;
  /** Throat, flake and contrasting skirt strands. */
  accent: string;
}

export interface ColorPattern {
  id: ColorPatternId;
  name: string;
  palette: ColorPalette;
  tone: ColorTone;
}

export interface LureType {
  id: LureTypeId;
  name: string;
  category: LureCategory;
  /** Key of the drawing that renderLureSvg produces. */
  illustrationAsset: LureTypeId;
  castTip: string;
  retrieveTip: string;
  /** Short phrase that describes how the lure moves. */
  action: string;
  depth: LureDepth;
  /** Sentence for display; `conditions` holds the values for filters. */
  idealConditions: string;
  whenToUse: string;
  /** Species ids, the most typical target first. */
  species: readonly string[];
  techniques: readonly Technique[];
  conditions: readonly LureCondition[];
  isWeedless: boolean;
  /** True when the lure rattles, splashes or vibrates strongly. */
  isNoisy: boolean;
  defaultColorPatternId: ColorPatternId;
  /** Patterns in which the type is commonly sold; includes the default, a natural and a bright one. */
  colorPatternIds: readonly ColorPatternId[];
}
