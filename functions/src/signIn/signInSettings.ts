import type { GlobalOptions } from 'firebase-functions/v2';

import type { ServerSignInMethods } from '../../../domain/signIn';
import type { SendMail } from './mailer';

export interface CodeSettings {
  /** The HMAC key of stored codes. An unkeyed hash of six digits could be reversed by search. */
  hashKey: string;
  sendMail: SendMail;
  /** Mail to NUMBER@smsGatewayDomain arrives as a text message. Null disables phone codes. */
  smsGatewayDomain: string | null;
}

export interface PasskeySettings {
  relyingPartyId: string;
  /** https://DOMAIN on iOS, and android:apk-key-hash:HASH on Android. */
  origins: string[];
}

/** A null member disables its sign-in methods. */
export interface SignInSettings {
  codes: CodeSettings | null;
  passkeys: PasskeySettings | null;
}

export interface SignInConfiguration {
  /** Called for each request, because secrets cannot be read during deployment. */
  getSettings: () => SignInSettings;
  secrets: GlobalOptions['secrets'];
}

export function listSignInMethods({ codes, passkeys }: SignInSettings): ServerSignInMethods {
  const hasPasskeys = passkeys !== null;
  if (!codes) return { codeChannels: [], hasPasskeys };
  return { codeChannels: codes.smsGatewayDomain ? ['email', 'phone'] : ['email'], hasPasskeys };
}
