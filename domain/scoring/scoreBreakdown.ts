import { sumBy } from '../arithmetic';
import type { PressureTrend } from '../conditions';
import {
  calculateTermPoints,
  SCORE_TERMS,
  TERM_WEIGHTS,
  type ScoreTerm,
  type ScoringConditions,
  type SpeciesPick,
} from './speciesScore';

const NEAR_TEMPERATURE_FIT = 0.85;
const GOOD_SEASON_FIT = 0.75;
const FAIR_SEASON_FIT = 0.45;

/** The possible reasons for the points of each term. */
interface TermOutcomes {
  temperature: 'idealWater' | 'nearWater' | 'coldWater' | 'warmWater' | 'unknownWater';
  season: 'goodSeason' | 'fairSeason' | 'poorSeason';
  timeOfDay: 'atTwilight' | 'nearTwilight' | 'farFromTwilight' | 'noTwilight';
  clarity: 'preferredClarity' | 'otherClarity' | 'unknownClarity';
  pressure: `${PressureTrend | 'unknown'}Pressure`;
}

export interface TermBreakdown {
  term: ScoreTerm;
  outcome: TermOutcomes[ScoreTerm];
  /** An integer. The points of the five terms total the score. */
  points: number;
  maxPoints: number;
}

function classifyTemperature(
  { species, fits }: SpeciesPick,
  waterTempC: number | null,
): TermOutcomes['temperature'] {
  if (waterTempC === null || fits.temperature === null) return 'unknownWater';
  if (fits.temperature === 1) return 'idealWater';
  if (fits.temperature >= NEAR_TEMPERATURE_FIT) return 'nearWater';
  return waterTempC < species.tempRangeC[0] ? 'coldWater' : 'warmWater';
}

function classifySeason(fit: number): TermOutcomes['season'] {
  if (fit >= GOOD_SEASON_FIT) return 'goodSeason';
  return fit >= FAIR_SEASON_FIT ? 'fairSeason' : 'poorSeason';
}

function classifyTimeOfDay(fit: number | null): TermOutcomes['timeOfDay'] {
  if (fit === 1) return 'atTwilight';
  return fit === 0 ? 'farFromTwilight' : 'nearTwilight';
}

function classifyClarity(fit: number | null): TermOutcomes['clarity'] {
  if (fit === null) return 'unknownClarity';
  return fit === 1 ? 'preferredClarity' : 'otherClarity';
}

/** Returns the five terms of pick, rounded by the largest remainder method. */
export function buildScoreBreakdown(
  pick: SpeciesPick,
  conditions: ScoringConditions,
): TermBreakdown[] {
  const outcomes: TermOutcomes = {
    temperature: classifyTemperature(pick, conditions.waterTempC),
    season: classifySeason(pick.species.seasonFit[conditions.season]),
    timeOfDay: conditions.nearestSunEvent ? classifyTimeOfDay(pick.fits.timeOfDay) : 'noTwilight',
    clarity: classifyClarity(pick.fits.clarity),
    pressure: `${conditions.pressureTrend ?? 'unknown'}Pressure`,
  };
  const getPoints = (term: ScoreTerm): number => calculateTermPoints(term, pick.fits);
  const flooredTotal = sumBy(SCORE_TERMS, (term) => Math.floor(getPoints(term)));
  const roundedUpTerms = [...SCORE_TERMS]
    .sort((a, b) => (getPoints(b) % 1) - (getPoints(a) % 1))
    .slice(0, pick.score - flooredTotal);

  return SCORE_TERMS.map((term) => ({
    term,
    outcome: outcomes[term],
    points: Math.floor(getPoints(term)) + Number(roundedUpTerms.includes(term)),
    maxPoints: TERM_WEIGHTS[term],
  }));
}

/** Returns the outcome of the heaviest term that is known. */
export function summarizePick(
  pick: SpeciesPick,
  { waterTempC, season }: ScoringConditions,
): Exclude<TermOutcomes['temperature' | 'season'], 'unknownWater'> {
  const outcome = classifyTemperature(pick, waterTempC);
  return outcome === 'unknownWater' ? classifySeason(pick.species.seasonFit[season]) : outcome;
}
