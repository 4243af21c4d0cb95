import { once } from 'node:events';
import { createServer } from 'node:http';

/** Starts a loopback server that records each request and answers it with mock.reply. */
export async function startStoreMock() {
  const server = createServer((request, response) => {
    const { method, url, headers } = request;
    mock.requests.push({ method, url, authorization: headers.authorization });
    response.writeHead(mock.reply.status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(mock.reply.body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());

  const mock = {
    url: `http://127.0.0.1:${server.address().port}`,
    requests: [],
    reply: { status: 200, body: {} },
  };
  return mock;
}
