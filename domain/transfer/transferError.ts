export type TransferErrorCode =
  | 'fileTooLarge'
  | 'notUtf8'
  | 'noRows'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'malformedQuote'
  | 'notBackup'
  | 'damagedArchive'
  | 'unsafeArchive'
  | 'newerBackup';

/** A file that is refused as a whole. code selects the message that the angler sees. */
export class TransferError extends Error {
  constructor(
    readonly code: TransferErrorCode,
    message: string,
    readonly rowNumber?: number,
  ) {
    super(message);
  }
}
