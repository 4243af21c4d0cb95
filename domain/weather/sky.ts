import type { WeatherHour } from './weatherReport';

export type Sky = 'clear' | 'partlyCloudy' | 'cloudy' | 'rain' | 'snow' | 'thunder';

const MIN_PRECIPITATION_MM = 0.1;
const MAX_CLEAR_CLOUD_PCT = 25;
const MAX_PARTLY_CLOUDY_PCT = 70;

export function classifySky({ hasThunder, precipMm, tempC, cloudPct }: WeatherHour): Sky | null {
  if (hasThunder) return 'thunder';
  if (precipMm !== null && precipMm >= MIN_PRECIPITATION_MM) {
    return tempC !== null && tempC <= 0 ? 'snow' : 'rain';
  }
  if (cloudPct === null) return null;
  if (cloudPct <= MAX_CLEAR_CLOUD_PCT) return 'clear';
  return cloudPct <= MAX_PARTLY_CLOUDY_PCT ? 'partlyCloudy' : 'cloudy';
}
