/** Returns the value at the property path keys of parsed JSON, or undefined if a step is absent. */
export function readProperty(json: unknown, ...keys: string[]): unknown {
  let value = json;
  for (const key of keys) {
    if (typeof value !== 'object' || value === null) return undefined;
    value = (value as Record<string, unknown>)[key];
  }
  return value;
}

/** Returns the array at the property path keys, or an empty array for any other value. */
export function readArray(json: unknown, ...keys: string[]): unknown[] {
  const value = readProperty(json, ...keys);
  return Array.isArray(value) ? value : [];
}

export function readNumber(json: unknown, ...keys: string[]): number | null {
  const value = readProperty(json, ...keys);
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}

export function readString(json: unknown, ...keys: string[]): string | null {
  const value = readProperty(json, ...keys);
  return typeof value === 'string' ? value : null;
}
