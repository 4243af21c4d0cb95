import { clampValue } from '../arithmetic';

export const FORECAST_LAYERS = ['radar', 'wind', 'gusts', 'cape', 'cloud'] as const;
export type ForecastLayer = (typeof FORECAST_LAYERS)[number];

/** Red, green, blue and alpha, each from 0 to 255. */
export type Rgba = readonly [number, number, number, number];

export interface ColorScale {
  minValue: number;
  maxValue: number;
  /** In ascending order, from minValue to maxValue. */
  stops: readonly (readonly [value: number, color: Rgba])[];
}

function createColorScale(stops: ColorScale['stops']): ColorScale {
  const values = stops.map(([value]) => value);
  return { minValue: Math.min(...values), maxValue: Math.max(...values), stops };
}

const WIND_SCALE = createColorScale([
  [0, [52, 72, 160, 70]],
  [10, [48, 128, 214, 120]],
  [20, [22, 190, 170, 145]],
  [30, [150, 214, 72, 160]],
  [40, [248, 204, 48, 175]],
  [52, [246, 116, 44, 190]],
  [62, [228, 48, 84, 200]],
  [72, [200, 64, 214, 210]],
]);

/** Values are dBZ for radar, km/h for wind and gusts, J/kg for cape and percent for cloud. */
export const COLOR_SCALES: Record<ForecastLayer, ColorScale> = {
  radar: createColorScale([
    [8, [64, 170, 220, 0]],
    [14, [64, 180, 214, 110]],
    [22, [52, 206, 128, 180]],
    [32, [22, 160, 72, 205]],
    [39, [250, 222, 52, 220]],
    [46, [250, 140, 34, 228]],
    [52, [232, 46, 52, 234]],
    [62, [222, 72, 226, 240]],
  ]),
  wind: WIND_SCALE,
  gusts: WIND_SCALE,
  cape: createColorScale([
    [100, [96, 190, 150, 0]],
    [500, [132, 204, 110, 95]],
    [1000, [244, 214, 64, 145]],
    [2000, [248, 140, 40, 175]],
    [3000, [230, 52, 68, 195]],
    [4000, [196, 64, 220, 210]],
  ]),
  cloud: createColorScale([
    [0, [176, 196, 220, 0]],
    [50, [198, 212, 230, 75]],
    [100, [236, 242, 250, 185]],
  ]),
};

/** Returns the position of value on scale, from 0 at minValue to 1 at maxValue, not clamped. */
export function getScaleFraction({ minValue, maxValue }: ColorScale, value: number): number {
  return (value - minValue) / (maxValue - minValue);
}

/** Interpolates linearly between stops. A value outside scale has the colour of the nearer end. */
export function getScaleColor({ minValue, maxValue, stops }: ColorScale, value: number): Rgba {
  const clampedValue = clampValue(value, minValue, maxValue);
  const upperIndex = stops.findIndex(([stop], index) => index > 0 && stop >= clampedValue);
  const [lowerValue, lowerColor] = stops[upperIndex - 1]!;
  const [upperValue, upperColor] = stops[upperIndex]!;
  const weight = (clampedValue - lowerValue) / (upperValue - lowerValue);
  const mixChannel = (channel: 0 | 1 | 2 | 3): number =>
    Math.round(lowerColor[channel] + (upperColor[channel] - lowerColor[channel]) * weight);
  return [mixChannel(0), mixChannel(1), mixChannel(2), mixChannel(3)];
}

/** Returns dBZ by the Marshall–Palmer relation, so that precipitation can use the radar scale. */
export function convertRainRateToReflectivity(rainMmPerHour: number): number {
  return 10 * Math.log10(200) + 16 * Math.log10(Math.max(rainMmPerHour, 0));
}
