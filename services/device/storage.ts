import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { KeyValueStorage } from '../storage/keyValueStorage';

/**
 * On iOS, AsyncStorage keeps all values up to this length in one file, and rewrites that file when
 * any of them changes. A longer value gets a file of its own.
 */
const IOS_INLINE_VALUE_LENGTH = 1024;

/** Pads each JSON value with spaces, so that saving one record does not rewrite the whole log. */
const iosStorage: KeyValueStorage = {
  ...AsyncStorage,
  multiSet: (entries) =>
    AsyncStorage.multiSet(
      entries.map(([key, json]) => [key, json.padEnd(IOS_INLINE_VALUE_LENGTH + 1)]),
    ),
};

export const storage: KeyValueStorage = Platform.OS === 'ios' ? iosStorage : AsyncStorage;
