import { LOOPBACK_HOST, PORTS } from './addresses';
import { startMailServer } from './mail/startMailServer';
import { startWeatherServer } from './weather/startWeatherServer';

/** Starts the weather server on weatherHost and the mail server on loopback, until exit. */
export async function startFakeServers(weatherHost: string): Promise<void> {
  await startWeatherServer({ host: weatherHost, port: PORTS.weather });
  await startMailServer({ host: LOOPBACK_HOST, port: PORTS.mail });
}
