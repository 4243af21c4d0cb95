import { createSmtpSender } from '../../functions/src/signIn/mailer';
import type { SignInConfiguration } from '../../functions/src/signIn/signInSettings';
import { LOOPBACK_HOST, PORTS } from '../addresses';

/** Sends codes to the loopback mail server, and accepts the browser preview's passkeys. */
export const devSignInConfiguration: SignInConfiguration = {
  getSettings: () => ({
    codes: {
      hashKey: 'development-key',
      sendMail: createSmtpSender(`smtp://${LOOPBACK_HOST}:${PORTS.mail}`, 'codes@riffle.test'),
      smsGatewayDomain: 'sms.riffle.test',
    },
    passkeys: { relyingPartyId: 'localhost', origins: [`http://localhost:${PORTS.preview}`] },
  }),
  secrets: [],
};
