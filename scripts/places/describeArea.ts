import type { Area } from '../../functions/src/places/placeTable';
import type { SourcePlace } from './readSourcePlaces';
import stateNames from './stateNames.json';

const STATE_NAMES: Record<string, Record<string, string>> = stateNames;
const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });
const COUNTRY_ALIASES: Record<string, string> = { US: 'USA', GB: 'UK' };

/** Their divisions are boroughs, planning regions or municipalities. */
const STATES_WITHOUT_COUNTIES = new Set(['AK', 'AS', 'CT', 'DC', 'GU', 'PR']);

/** Marks an independent city or a census area, as in "Norfolk (city)". */
const QUALIFIER_PATTERN = / \(.*\)$/;

export function describeArea(place: SourcePlace): Area {
  const { countryCode, stateCode } = place;
  const countryName = countryCode && (COUNTRY_NAMES.of(countryCode) ?? '');
  const stateName = STATE_NAMES[countryCode]?.[stateCode];
  const nameParts = stateName ? [formatCounty(place), stateName] : [countryName];
  const aliases = stateName ? [stateCode, countryName] : [];
  return {
    name: [...new Set(nameParts)].filter(Boolean).join(', '),
    aliases: [...aliases, COUNTRY_ALIASES[countryCode]].filter(Boolean).join(' '),
  };
}

function formatCounty({ county, stateCode, countryCode }: SourcePlace): string {
  // The prairie provinces give a land survey reference such as "71-21-W5" instead of a county.
  if (county === '' || /^\d/.test(county)) return '';
  if (QUALIFIER_PATTERN.test(county)) return county.replace(QUALIFIER_PATTERN, '');
  if (countryCode !== 'US' || STATES_WITHOUT_COUNTIES.has(stateCode)) return county;
  return `${county} ${stateCode === 'LA' ? 'Parish' : 'County'}`;
}
