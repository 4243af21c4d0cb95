import { useState, type ReactElement } from 'react';

/**
 * Orders elements so that those already mounted keep their order and new ones come last.
 *
 * On Android, react-native-maps 1.27 overwrites the child at an index instead of inserting before
 * it (safeAddFeature in MapView.java), and the overwritten marker can then never be removed.
 */
export function useAppendOnlyOrder(elements: readonly ReactElement[]): ReactElement[] {
  const elementsByKey = new Map(elements.map((element) => [element.key, element]));
  const [mountedKeys, setMountedKeys] = useState([...elementsByKey.keys()]);

  const retainedKeys = mountedKeys.filter((key) => elementsByKey.has(key));
  const keys = [...new Set([...retainedKeys, ...elementsByKey.keys()])];
  if (retainedKeys.length < Math.max(mountedKeys.length, keys.length)) setMountedKeys(keys);

  return keys.flatMap((key) => elementsByKey.get(key) ?? []);
}
