import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { WeatherProvider } from '../../domain/weather/weatherReport';
import type { JsonReply } from './jsonReply';
import { answerNwsRequest, createNwsError } from './nwsProtocol';
import { answerOpenMeteoRequest, createOpenMeteoError } from './openMeteoProtocol';

const WEATHER_FAULTS = [
  'none',
  'timeout',
  'rate-limit',
  'server-error',
  'invalid-json',
  'nulls',
] as const;
export type WeatherFault = (typeof WEATHER_FAULTS)[number];

const PROTOCOLS = {
  primary: { answerRequest: answerOpenMeteoRequest, createError: createOpenMeteoError },
  nws: { answerRequest: answerNwsRequest, createError: createNwsError },
};

export interface WeatherServer {
  /** The base URL of both protocols. */
  url: string;
  setFault(provider: WeatherProvider, fault: WeatherFault): void;
  close(): Promise<void>;
}

interface WeatherServerOptions {
  host: string;
  /** 0 selects a free port. */
  port: number;
  onRequest?: (url: URL) => void;
}

/** A JSON.stringify replacer that nulls the measurements of both protocols. */
function replaceMeasurementWithNull(key: string, value: unknown): unknown {
  const isColumn = key !== 'time' && Array.isArray(value) && typeof value[0] === 'number';
  if (isColumn) return value.map(() => null);
  return key === 'value' ? null : value;
}

function sendText(response: ServerResponse, status: number, text: string): void {
  response.writeHead(status, {
    'Content-Type': 'application/json',
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Headers': '*',
  });
  response.end(text);
}

function sendReply(response: ServerResponse, { status, body }: JsonReply): void {
  sendText(response, status, JSON.stringify(body));
}

function sendWeather(
  response: ServerResponse,
  url: URL,
  provider: WeatherProvider,
  fault: WeatherFault,
): void {
  const { answerRequest, createError } = PROTOCOLS[provider];
  const reply = answerRequest(url, Date.now());
  switch (fault) {
    case 'none':
      return sendReply(response, reply);
    case 'timeout':
      // The response stays open until the client aborts it.
      return;
    case 'rate-limit':
      return sendReply(response, createError(429, 'Request limit exceeded'));
    case 'server-error':
      return sendReply(response, createError(500, 'Unexpected Problem'));
    case 'invalid-json':
      return sendText(response, 200, `${JSON.stringify(reply.body).slice(0, 40)}Stream failed`);
    case 'nulls':
      return sendText(
        response,
        reply.status,
        JSON.stringify(reply.body, replaceMeasurementWithNull),
      );
  }
}

/**
 * Starts a server that answers as both Open-Meteo and api.weather.gov with generated weather.
 * POST /faults/PROVIDER/FAULT makes a provider ("primary" or "nws") fail until FAULT is "none".
 */
export async function startWeatherServer({
  host,
  port,
  onRequest,
}: WeatherServerOptions): Promise<WeatherServer> {
  const faults: Record<WeatherProvider, WeatherFault> = { primary: 'none', nws: 'none' };

  function answerFaultRequest({ pathname }: URL): JsonReply {
    const [, provider, faultName] = /^\/faults\/(\w+)\/([\w-]+)$/.exec(pathname) ?? [];
    const fault = WEATHER_FAULTS.find((name) => name === faultName);
    if (!fault || (provider !== 'primary' && provider !== 'nws')) {
      const error = `Path must be /faults/(primary|nws)/(${WEATHER_FAULTS.join('|')})`;
      return { status: 400, body: { error } };
    }
    faults[provider] = fault;
    return { status: 200, body: faults };
  }

  const server = createServer((request, response) => {
    const url = new URL(`http://localhost${request.url}`);
    if (request.method === 'POST') return sendReply(response, answerFaultRequest(url));
    onRequest?.(url);
    const provider = url.pathname === '/v1/forecast' ? 'primary' : 'nws';
    sendWeather(response, url, provider, faults[provider]);
  });
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    setFault(provider, fault) {
      faults[provider] = fault;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
