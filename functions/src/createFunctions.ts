import { createCommunityFunctions } from './community/createCommunityFunctions';
import { createDeletionFunctions } from './deletion/createDeletionFunctions';
import { createExpiryFunctions } from './expiry/createExpiryFunctions';
import {
  createForecastFunctions,
  type ForecastDependencies,
} from './forecast/createForecastFunctions';
import {
  createIdentifyFunctions,
  type IdentifyDependencies,
} from './identify/createIdentifyFunctions';
import { createMediaFunctions, type MediaDependencies } from './media/createMediaFunctions';
import { createPlaceFunctions, type PlaceDependencies } from './places/createPlaceFunctions';
import { createSignInFunctions, type SignInDependencies } from './signIn/createSignInFunctions';
import {
  createSubscriptionFunctions,
  type SubscriptionFunctionDependencies,
} from './subscriptions/createSubscriptionFunctions';
import { createWeatherFunctions, type WeatherDependencies } from './weather/createWeatherFunctions';

type Dependencies = ForecastDependencies &
  IdentifyDependencies &
  MediaDependencies &
  PlaceDependencies &
  SignInDependencies &
  SubscriptionFunctionDependencies &
  WeatherDependencies;

/** Returns every Cloud Function by name. Each loads its heavy packages and data on first call. */
export function createFunctions(dependencies: Dependencies): Record<string, unknown> {
  return {
    ...createMediaFunctions(dependencies),
    ...createIdentifyFunctions(dependencies),
    ...createWeatherFunctions(dependencies),
    ...createForecastFunctions(dependencies),
    ...createPlaceFunctions(dependencies),
    ...createSignInFunctions(dependencies),
    ...createSubscriptionFunctions(dependencies),
    ...createCommunityFunctions(dependencies),
    ...createDeletionFunctions(dependencies),
    ...createExpiryFunctions(dependencies),
  };
}
