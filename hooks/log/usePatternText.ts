import { useTranslation } from 'react-i18next';

import { getLureType } from '../../data/lureTypes';
import type { Catch } from '../../domain/catches';
import { findBand, type Band, type BandQuantity } from '../../domain/patterns/bands';
import type { Finding } from '../../domain/patterns/findings';
import { toMidSentenceCase } from '../../domain/patterns/sentenceCase';
import { getCatchDayPart } from '../../domain/patterns/timeOfDay';
import type { PatternContext, Trait } from '../../domain/patterns/traits';
import { convertToMetric } from '../../domain/units';
import { useFormatters } from '../useFormatters';

interface PatternText {
  /** "10–15 ft". */
  formatBand(band: Band, quantity: BandQuantity): string;
  /** "9 of your 12 walleye came at dusk on the jig head". */
  formatFinding(finding: Finding): string;
}

export function usePatternText({ units, spotsById }: PatternContext): PatternText {
  const { t } = useTranslation(['log', 'common']);
  const { formatQuantity, formatSpeciesName } = useFormatters();

  function formatBand({ min, max }: Band, quantity: BandQuantity): string {
    const formatEdge = (edge: number): string =>
      formatQuantity(quantity, convertToMetric(quantity, edge, units));
    if (max === null) return t('patterns.band.above', { min: formatEdge(min ?? 0) });
    if (min === null) return t('patterns.band.below', { max: formatEdge(max) });
    return t('patterns.band.between', { min, max: formatEdge(max) });
  }

  function formatTraitValue(
    record: Catch,
    trait: Exclude<Trait, `dayPart${string}`>,
  ): string | null | undefined {
    const { lure, spotId, conditions } = record;
    switch (trait) {
      case 'lureType':
        return lure?.lureTypeId ? toMidSentenceCase(getLureType(lure.lureTypeId).name) : lure?.name;
      case 'spot':
        return spotId && spotsById.get(spotId)?.name;
      case 'clarity':
        return (
          conditions.waterClarity && t(`common:clarity.${conditions.waterClarity}`).toLowerCase()
        );
      case 'pressureTrend':
        return (
          conditions.pressureTrend &&
          t(`common:pressureTrend.${conditions.pressureTrend}`).toLowerCase()
        );
      case 'depth':
      case 'temperature': {
        const band = findBand(record, trait, units);
        return band && formatBand(band, trait);
      }
    }
  }

  function formatCircumstance(record: Catch, trait: Trait): string | null {
    if (trait === 'dayPartAndLureType')
      return `${formatCircumstance(record, 'dayPart')} ${formatCircumstance(record, 'lureType')}`;
    if (trait === 'dayPart') {
      const dayPart = getCatchDayPart(record);
      return dayPart && t(`patterns.dayPart.${dayPart}`);
    }
    return t(`patterns.circumstance.${trait}`, { name: formatTraitValue(record, trait) });
  }

  function formatFinding({
    trait,
    example,
    matchCount,
    knownCount,
    unknownCount,
  }: Finding): string {
    const speciesName = formatSpeciesName(example);
    const completeKey =
      matchCount === knownCount ? 'patterns.unanimousFinding' : 'patterns.finding';
    return t(unknownCount === 0 ? completeKey : 'patterns.partialFinding', {
      count: matchCount,
      total: knownCount,
      species: example.speciesId ? toMidSentenceCase(speciesName) : speciesName,
      circumstances: formatCircumstance(example, trait),
    });
  }

  return { formatBand, formatFinding };
}
