import type { ModelId } from '../../../domain/forecast/frames';
import { convertRainRateToReflectivity, type ForecastLayer } from '../../../domain/forecast/layers';
import { KPH_PER_METER_PER_SECOND } from '../../../domain/units';
import type { Variable } from './sources';

export const STEP_HOURS: Record<ModelId, number> = { us: 1, global: 3 };

/** How a layer is calculated from a model's variables. */
export interface LayerRecipe {
  variables: [Variable] | [Variable, Variable];
  /** True for a sum or maximum over the time step that ends at its valid time. */
  isAggregate: boolean;
  /** Converts the values of variables to the unit of the layer's colour scale. */
  convert(first: number, second: number): number;
}

const keepValue = (value: number): number => value;
const convertToKph = (speed: number): number => speed * KPH_PER_METER_PER_SECOND;

const COMMON_RECIPES = {
  gusts: { variables: ['wind_gusts_10m'], isAggregate: true, convert: convertToKph },
  cape: { variables: ['cape'], isAggregate: false, convert: keepValue },
  cloud: { variables: ['cloud_cover'], isAggregate: false, convert: keepValue },
} satisfies Record<string, LayerRecipe>;

export const LAYER_RECIPES: Record<ModelId, Record<ForecastLayer, LayerRecipe>> = {
  us: {
    ...COMMON_RECIPES,
    radar: { variables: ['radar_reflectivity'], isAggregate: false, convert: keepValue },
    wind: { variables: ['wind_speed_10m'], isAggregate: false, convert: convertToKph },
  },
  global: {
    ...COMMON_RECIPES,
    radar: {
      variables: ['precipitation'],
      isAggregate: true,
      convert: (sumMm) => convertRainRateToReflectivity(sumMm / STEP_HOURS.global),
    },
    wind: {
      variables: ['wind_u_component_10m', 'wind_v_component_10m'],
      isAggregate: false,
      convert: (eastward, northward) => convertToKph(Math.sqrt(eastward ** 2 + northward ** 2)),
    },
  },
};
