import { convertToMetric, KPH_PER_METER_PER_SECOND } from '../units';

const PASCALS_PER_HPA = 100;

/**
 * Converts value from a unit as Open-Meteo or api.weather.gov spells it to the stored unit.
 * Returns null for an unknown unit, so that a change at a provider cannot show a wrong figure.
 */
export function convertProviderValue(value: number | null, unit: string | null): number | null {
  if (value === null) return null;
  switch (unit) {
    case '°C':
    case 'km/h':
    case '°':
    case '%':
    case 'hPa':
    case 'mm':
    case 'wmoUnit:degC':
    case 'wmoUnit:km_h-1':
    case 'wmoUnit:degree_(angle)':
    case 'wmoUnit:percent':
    case 'wmoUnit:mm':
      return value;
    case 'wmoUnit:Pa':
      return value / PASCALS_PER_HPA;
    case 'm/s':
      return value * KPH_PER_METER_PER_SECOND;
    case '°F':
      return convertToMetric('temperature', value, 'imperial');
    case 'mp/h':
      return convertToMetric('speed', value, 'imperial');
    case 'inch':
      return convertToMetric('precipitation', value, 'imperial');
    default:
      return null;
  }
}
