export const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** Stored in cm, kg, °C, m, km, km/h, hPa and mm respectively. */
export type Quantity =
  | 'length'
  | 'weight'
  | 'temperature'
  | 'depth'
  | 'distance'
  | 'speed'
  | 'pressure'
  | 'precipitation';

/** A displayed value is metricValue / divisor + offset. */
interface Unit {
  symbol: string;
  decimalCount: number;
  divisor?: number;
  offset?: number;
}

export const OUNCES_PER_POUND = 16;
export const KPH_PER_METER_PER_SECOND = 3.6;

const UNITS: Record<UnitSystem, Record<Quantity, Unit>> = {
  metric: {
    length: { symbol: 'cm', decimalCount: 1 },
    weight: { symbol: 'kg', decimalCount: 2 },
    temperature: { symbol: '°C', decimalCount: 0 },
    depth: { symbol: 'm', decimalCount: 1 },
    distance: { symbol: 'km', decimalCount: 1 },
    speed: { symbol: 'km/h', decimalCount: 0 },
    pressure: { symbol: 'hPa', decimalCount: 0 },
    precipitation: { symbol: 'mm', decimalCount: 1 },
  },
  imperial: {
    length: { symbol: 'in', decimalCount: 2, divisor: 2.54 },
    weight: { symbol: 'lb', decimalCount: 2, divisor: 0.45359237 },
    temperature: { symbol: '°F', decimalCount: 0, divisor: 5 / 9, offset: 32 },
    depth: { symbol: 'ft', decimalCount: 1, divisor: 0.3048 },
    distance: { symbol: 'mi', decimalCount: 1, divisor: 1.609344 },
    speed: { symbol: 'mph', decimalCount: 0, divisor: 1.609344 },
    pressure: { symbol: 'inHg', decimalCount: 2, divisor: 33.8639 },
    precipitation: { symbol: 'in', decimalCount: 2, divisor: 25.4 },
  },
};

export function getUnitSymbol(quantity: Quantity, units: UnitSystem): string {
  return UNITS[units][quantity].symbol;
}

export function convertFromMetric(quantity: Quantity, value: number, units: UnitSystem): number {
  const { divisor = 1, offset = 0 } = UNITS[units][quantity];
  return value / divisor + offset;
}

export function convertToMetric(quantity: Quantity, value: number, units: UnitSystem): number {
  const { divisor = 1, offset = 0 } = UNITS[units][quantity];
  return (value - offset) * divisor;
}

/** Returns metricValue converted to units and rounded for display, without a symbol. */
export function formatMagnitude(
  quantity: Quantity,
  metricValue: number,
  units: UnitSystem,
): string {
  const value = convertFromMetric(quantity, metricValue, units);
  return String(Number(value.toFixed(UNITS[units][quantity].decimalCount)));
}

/** Returns text such as "47 cm", "64°F" or "3 lb 4 oz". */
export function formatQuantity(quantity: Quantity, metricValue: number, units: UnitSystem): string {
  if (quantity === 'weight' && units === 'imperial') return formatPoundsAndOunces(metricValue);
  const separator = quantity === 'temperature' ? '' : ' ';
  return formatMagnitude(quantity, metricValue, units) + separator + getUnitSymbol(quantity, units);
}

/** Rounds to whole ounces before dividing, so that ounces is always below 16. */
export function toPoundsAndOunces(weightKg: number): { pounds: number; ounces: number } {
  const ounceCount = Math.round(
    convertFromMetric('weight', weightKg, 'imperial') * OUNCES_PER_POUND,
  );
  return {
    pounds: Math.floor(ounceCount / OUNCES_PER_POUND),
    ounces: ounceCount % OUNCES_PER_POUND,
  };
}

function formatPoundsAndOunces(weightKg: number): string {
  const { pounds, ounces } = toPoundsAndOunces(weightKg);
  if (pounds === 0) return ounces === 0 ? '< 1 oz' : `${ounces} oz`;
  return ounces === 0 ? `${pounds} lb` : `${pounds} lb ${ounces} oz`;
}
