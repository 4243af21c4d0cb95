// Usage: startMetro.ts --lan|--localhost
import { concurrently } from 'concurrently';

import { getFunctionsUrl, LOOPBACK_HOST, PORTS } from '../../dev/addresses';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { EXPO_ENVIRONMENT } from './runCommand';

const hostFlag = process.argv[2];
const logins = TEST_LOGINS.map(
  ({ email, password, isPro }) =>
    `  ${isPro ? 'Pro login ' : 'Free login'}  ${email} / ${password}`,
);

console.log(`
Riffle is running${hostFlag === '--lan' ? ', open to your local network' : ''}. Ctrl-C stops it.

  Preview     http://localhost:${PORTS.preview}
  Phone       Metro on port ${PORTS.phoneMetro}, for a development build
  Auth        http://${LOOPBACK_HOST}:${PORTS.auth}
  Firestore   http://${LOOPBACK_HOST}:${PORTS.firestore}
  Functions   ${getFunctionsUrl(LOOPBACK_HOST)}
  Weather     ${process.env.EXPO_PUBLIC_LIVE_WEATHER ? 'live' : `http://${LOOPBACK_HOST}:${PORTS.weather}`}
  Mail        sign-in codes are printed here
  Encoder     ${process.env.DEV_ENCODER}
${logins.join('\n')}
`);

// In headless mode the Expo CLI does not download the React Native DevTools shell.
const env = { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' };
concurrently(
  [
    {
      name: 'phone',
      command: `expo start dev/phone --dev-client ${hostFlag} --port ${PORTS.phoneMetro}`,
      env,
    },
    { name: 'preview', command: `expo start dev/preview --localhost --port ${PORTS.preview}`, env },
  ],
  { killOthersOn: ['success', 'failure'] },
).result.catch(() => {
  process.exitCode = 1;
});
