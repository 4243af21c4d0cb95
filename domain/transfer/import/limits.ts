export const IMPORT_LIMITS = {
  maxFileBytes: 20_000_000,
  /** Rows in a file, and catches once each row is multiplied by its quantity. */
  maxRowCount: 50_000,
  maxColumnCount: 200,
  maxQuantity: 500,
} as const;
