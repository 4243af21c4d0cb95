import { JAPANESE_PATTERN } from '../../domain/catalogue/text';
import { formatName, removeRepetition } from './formatName';
import { readRules } from './readTable';
import { translateJapanese } from './translateJapanese';

export interface CleanName {
  /** The maker, which differs from the source's brand where that is a distributor. */
  brand: string;
  model: string;
  /** Colours that the source writes as part of the model name. */
  colors: string[];
}

const CORRECTIONS = readRules(
  'nameCorrections.model-translated.tsv',
  ['brand', 'replacement'],
  'gi',
);
const EXCLUSIONS = readRules('exclusions.model-labelled.tsv', ['brand']);
const MAKERS = readRules('brands.model-labelled.tsv', ['brand', 'maker']);

/** Returns the catalogue's spelling of a source brand and model, or null if it is not a lure. */
export function cleanName(sourceBrand: string, sourceModel: string): CleanName | null {
  let name = translateJapanese(sourceModel);
  const colors: string[] = [];

  for (const { brand, regex, replacement } of CORRECTIONS) {
    if (brand !== '*' && brand !== sourceBrand) continue;
    for (const { groups } of name.matchAll(regex)) if (groups?.color) colors.push(groups.color);
    name = name.replace(regex, replacement.replaceAll('_', ' ')).trim();
  }

  const isBilingual =
    JAPANESE_PATTERN.test(sourceModel) && /[a-z]{3}/i.test(sourceModel.normalize('NFKC'));
  const model = formatName(isBilingual ? removeRepetition(name) : name);
  const matchesRule = ({ brand, regex }: { brand: string; regex: RegExp }): boolean =>
    brand === sourceBrand && regex.test(model);

  if (EXCLUSIONS.some(matchesRule)) return null;
  return { brand: MAKERS.find(matchesRule)?.maker ?? sourceBrand, model, colors };
}
