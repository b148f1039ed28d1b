import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';

import { fetchText } from '../fetch-text';

const OPTIONS = { accept: 'text/html', maxBytes: 10_000, timeoutMs: 30_000 };

const server = createServer();

async function startServer(handleRequest: RequestListener) {
  server.on('request', handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
}

function createEndlessBody(chunk: string): RequestListener {
  return (_request, response) => {
    const timer = setInterval(() => response.write(chunk), 20);
    response.on('close', () => clearInterval(timer));
  };
}

afterEach(async () => {
  server.removeAllListeners('request').closeAllConnections();
  await once(server.close(), 'close');
});

it('returns the body as text, also when it is JSON', async () => {
  const url = await startServer((_request, response) => response.end('{"name":"Crème brûlée"}'));

  expect(await fetchText(url, OPTIONS)).toEqual({ isOk: true, value: '{"name":"Crème brûlée"}' });
});

it('follows a redirect without sending the cookie that it sets', async () => {
  const url = await startServer((request, response) => {
    if (request.url === '/') response.writeHead(302, { Location: '/moved', 'Set-Cookie': 'id=1' });
    response.end(`${request.url} cookie: ${request.headers.cookie ?? 'none'}`);
  });

  expect(await fetchText(url, OPTIONS)).toEqual({ isOk: true, value: '/moved cookie: none' });
});

it.each([403, 404, 500])('reports status %d as an HTTP error', async (status) => {
  const url = await startServer((_request, response) => response.writeHead(status).end('No'));

  expect(await fetchText(url, OPTIONS)).toEqual({ isOk: false, reason: 'http-error' });
});

it('times out on a body that keeps arriving slowly', async () => {
  const url = await startServer(createEndlessBody('.'));

  expect(await fetchText(url, { ...OPTIONS, timeoutMs: 300 })).toEqual({
    isOk: false,
    reason: 'timeout',
  });
});

it('stops a download of unknown length at the size limit', async () => {
  const url = await startServer(createEndlessBody('.'.repeat(4000)));

  expect(await fetchText(url, OPTIONS)).toEqual({ isOk: false, reason: 'too-large' });
});

it('refuses a declared length over the limit without waiting for the body', async () => {
  const url = await startServer((_request, response) =>
    response.writeHead(200, { 'Content-Length': 10_001 }).write('.'.repeat(1000)),
  );

  expect(await fetchText(url, OPTIONS)).toEqual({ isOk: false, reason: 'too-large' });
});

it('refuses a compressed body that expands past the limit', async () => {
  const url = await startServer((_request, response) =>
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync('.'.repeat(10_001))),
  );

  expect(await fetchText(url, OPTIONS)).toEqual({ isOk: false, reason: 'too-large' });
});

it('accepts a body of exactly the limit', async () => {
  const url = await startServer((_request, response) => response.end('.'.repeat(10_000)));

  expect((await fetchText(url, OPTIONS)).isOk).toBe(true);
});

it('reports a connection that breaks during the body', async () => {
  const url = await startServer((_request, response) =>
    response.write('<html>', () => response.destroy()),
  );

  expect(await fetchText(url, OPTIONS)).toEqual({ isOk: false, reason: 'network-error' });
});

it('ends a request that is cancelled while it waits', async () => {
  const controller = new AbortController();
  const url = await startServer(() => controller.abort());

  expect(await fetchText(url, { ...OPTIONS, signal: controller.signal })).toEqual({
    isOk: false,
    reason: 'cancelled',
  });
});

it('sends nothing when it is cancelled beforehand', async () => {
  const handleRequest = jest.fn();
  const url = await startServer(handleRequest);

  await fetchText(url, { ...OPTIONS, signal: AbortSignal.abort() });

  expect(handleRequest).not.toHaveBeenCalled();
});
