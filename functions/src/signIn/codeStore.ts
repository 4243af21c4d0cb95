import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  CODE_MAX_ATTEMPT_COUNT,
  type CodeRecipient,
} from '../../../domain/signIn';
import { MINUTE_MS } from '../../../domain/time';

interface CodeDocument {
  codeHash: Buffer;
  attemptCount: number;
  expiresAt: number;
}

type CodeVerdict = 'accepted' | 'wrongCode' | 'codeExpired';

export interface CodeStore {
  /** Returns a new random code, which replaces the recipient's previous one. */
  issueCode(recipient: CodeRecipient, time: number): Promise<string>;
  /** Counts one attempt, and deletes the stored code if it matches or no attempt is left. */
  consumeCode(recipient: CodeRecipient, code: string, time: number): Promise<CodeVerdict>;
}

/** Keeps codes in signInCodes/, where neither a code nor its recipient appears in clear text. */
export function createCodeStore(firestore: Firestore, hashKey: string): CodeStore {
  function calculateHash(...parts: string[]): Buffer {
    return createHmac('sha256', hashKey).update(parts.join('\n')).digest();
  }

  function getReference({ address }: CodeRecipient): DocumentReference {
    return firestore.collection('signInCodes').doc(calculateHash(address).toString('hex'));
  }

  return {
    async issueCode(recipient, time) {
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      await getReference(recipient).set({
        codeHash: calculateHash(recipient.address, code),
        attemptCount: 0,
        expiresAt: time + CODE_LIFETIME_MINUTES * MINUTE_MS,
      } satisfies CodeDocument);
      return code;
    },

    consumeCode(recipient, code, time) {
      const reference = getReference(recipient);
      return firestore.runTransaction(async (transaction): Promise<CodeVerdict> => {
        const stored = (await transaction.get(reference)).data() as CodeDocument | undefined;
        if (!stored || stored.expiresAt <= time) return 'codeExpired';

        const isMatch = timingSafeEqual(stored.codeHash, calculateHash(recipient.address, code));
        const attemptCount = stored.attemptCount + 1;
        if (!isMatch && attemptCount < CODE_MAX_ATTEMPT_COUNT) {
          transaction.update(reference, { attemptCount });
          return 'wrongCode';
        }
        transaction.delete(reference);
        return isMatch ? 'accepted' : 'codeExpired';
      });
    },
  };
}
