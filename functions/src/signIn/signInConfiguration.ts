import { defineSecret, defineString } from 'firebase-functions/params';

import { createSmtpSender } from './mailer';
import type { CodeSettings, PasskeySettings, SignInConfiguration } from './signInSettings';

const smtpUrl = defineSecret('SMTP_URL');
const codeHashKey = defineSecret('SIGN_IN_CODE_KEY');
const mailFrom = defineString('MAIL_FROM', { default: '' });
const smsGatewayDomain = defineString('SMS_GATEWAY_DOMAIN', { default: '' });
const passkeyDomain = defineString('PASSKEY_DOMAIN', { default: '' });
const androidKeyHash = defineString('PASSKEY_ANDROID_KEY_HASH', { default: '' });

function readCodeSettings(): CodeSettings | null {
  if (!mailFrom.value()) return null;
  return {
    hashKey: codeHashKey.value(),
    sendMail: createSmtpSender(smtpUrl.value(), mailFrom.value()),
    smsGatewayDomain: smsGatewayDomain.value() || null,
  };
}

function readPasskeySettings(): PasskeySettings | null {
  const domain = passkeyDomain.value();
  if (!domain) return null;
  return {
    relyingPartyId: domain,
    origins: [`https://${domain}`, `android:apk-key-hash:${androidKeyHash.value()}`],
  };
}

/** The deployed functions' configuration. docs/accounts.md describes each parameter. */
export const signInConfiguration: SignInConfiguration = {
  getSettings: () => ({ codes: readCodeSettings(), passkeys: readPasskeySettings() }),
  secrets: [smtpUrl, codeHashKey],
};
