import { createPublicHandler } from './createPublicHandler';

vi.mock('firebase-functions/logger');

async function getStatus(handler, address) {
  const response = { status: vi.fn(() => response), json: vi.fn() };
  await handler({ get: () => address }, response);
  return response.status.mock.lastCall[0];
}

async function sendSuccess(_, response) {
  response.status(200);
}

test('refuses a request over the limit', async () => {
  const handler = createPublicHandler(1, sendSuccess);
  await getStatus(handler, '192.0.2.1');
  expect(await getStatus(handler, '192.0.2.1')).toBe(429);
});

test('counts each address separately', async () => {
  const handler = createPublicHandler(1, sendSuccess);
  await getStatus(handler, '192.0.2.1');
  expect(await getStatus(handler, '192.0.2.2')).toBe(200);
});

test('answers an unexpected error with status 503', async () => {
  const handler = createPublicHandler(1, () => Promise.reject(new Error('Timeout')));
  expect(await getStatus(handler, '192.0.2.1')).toBe(503);
});
