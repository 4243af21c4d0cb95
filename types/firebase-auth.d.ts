import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package's default typings omit this export of its React Native build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
