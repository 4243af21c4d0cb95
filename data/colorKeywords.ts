import { COLOR_PATTERN_IDS, type ColorPatternId } from '../domain/lures';

/** Space-separated, lower-case keywords. A two-word name is written without its space. */
type KeywordTable = Partial<Record<ColorPatternId, string>>;

/** Names of a whole paint scheme, which outrank any hue beside them. */
const SCHEME_KEYWORDS: KeywordTable = {
  shad: 'sexyshad gizzard threadfin tennessee',
  silver: 'blacksilver blackchrome',
  'blue-chrome': 'chromeblue silverblue',
  gold: 'blackgold kinkuro kurokin',
  perch: 'perch babybass',
  bluegill: 'bluegill gill sunfish bream',
  'rainbow-trout': 'rainbowtrout yamame nijimasu',
  'green-pumpkin': 'greenpumpkin guripan watermelon',
  firetiger: 'firetiger hottiger mattiger mattetiger greentiger hotperch',
  'red-head': 'redhead redwhite clown',
  'black-blue': 'blackblue blueblack',
  chartreuse: 'blackchart blackchartreuse backchart backchartreuse',
  junebug: 'junebug',
};

const HUE_KEYWORDS: KeywordTable = {
  shad: 'smoke smoky grey gray',
  silver: 'silver chrome nickel platinum mirror',
  'blue-chrome': 'blue sapphire',
  gold: 'gold golden brass copper champagne',
  'green-pumpkin': 'green olive melon moss avocado',
  'brown-craw': 'brown pumpkin pumpkinseed cinnamon rootbeer motoroil scuppernong cola amber',
  'pearl-white': 'white bone albino ivory',
  chartreuse: 'chartreuse chart lime yellow fluoyellow fluogreen lemon citrus',
  orange: 'orange fluoorange',
  'red-craw': 'red fluored blood bloodworm crimson',
  pink: 'pink bubblegum sakura electricchicken',
  'black-blue': 'black midnight',
  junebug: 'purple grape plum violet',
};

/** Prey and finishes, which suggest a pattern only when the name gives no hue. */
const HINT_KEYWORDS: KeywordTable = {
  shad: 'shad shiner minnow smelt wakasagi ayu hasu oikawa herring mullet roach alewife baitfish',
  'blue-chrome': 'sardine iwashi mackerel pilchard anchovy',
  perch: 'bass pike frog',
  'rainbow-trout': 'trout rainbow',
  'brown-craw': 'craw crawdad crawfish crayfish zarigani shrimp prawn ebi crab',
  'pearl-white': 'pearl glow',
  firetiger: 'tiger',
};

function indexKeywords(table: KeywordTable): ReadonlyMap<string, ColorPatternId> {
  return new Map(
    COLOR_PATTERN_IDS.flatMap((id) =>
      (table[id]?.split(' ') ?? []).map((keyword) => [keyword, id] as const),
    ),
  );
}

/** Maps from keyword to pattern id, the most specific tier first. */
export const COLOR_KEYWORD_TIERS = [SCHEME_KEYWORDS, HUE_KEYWORDS, HINT_KEYWORDS].map(
  indexKeywords,
);
