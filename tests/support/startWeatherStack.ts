import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '../../dev/addresses';
import { startWeatherServer } from '../../dev/weather/startWeatherServer';
import { fetchOpenMeteoReport } from '../../functions/src/weather/fetchOpenMeteoReport';
import { createWeatherService } from '../../services/weather/createWeatherService';

/**
 * Returns the app's WeatherService, connected to an uncached weather function and a weather server
 * of its own, so that a fault affects no other test.
 */
export async function startWeatherStack() {
  const functionRequests = [];
  const providerUrls = [];
  const providers = await startWeatherServer({
    host: LOOPBACK_HOST,
    port: 0,
    onRequest: (url) => providerUrls.push(url),
  });
  const functionServer = createServer(async (request, response) => {
    const body = await json(request);
    functionRequests.push({ url: request.url, headers: request.headers, body });
    const { pastDayCount, ...cell } = body;
    fetchOpenMeteoReport({ baseUrl: providers.url }, cell, pastDayCount).then(
      (report) => response.end(JSON.stringify(report)),
      () => response.writeHead(503).end(),
    );
  });
  await once(functionServer.listen(0, LOOPBACK_HOST), 'listening');
  const functionsUrl = `http://${LOOPBACK_HOST}:${functionServer.address().port}`;

  return {
    weather: createWeatherService({ functionsUrl, nwsUrl: providers.url }),
    setFault: providers.setFault,
    functionRequests,
    providerUrls,
    async close() {
      functionServer.close().closeAllConnections();
      await providers.close();
    },
  };
}
