import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';

import manifest from '@assets/guide-manifest.json';

import { createHttpContentSource } from '../http-content-source';

const contentSource = createHttpContentSource(undefined);
const { signal } = new AbortController();

describe('manifestUrl', () => {
  it.each([
    { setting: undefined, expectedUrl: null },
    { setting: '', expectedUrl: null },
    { setting: ' https://guide.example/m.json\n', expectedUrl: 'https://guide.example/m.json' },
  ])('is $expectedUrl for the setting $setting', ({ setting, expectedUrl }) => {
    expect(createHttpContentSource(setting).manifestUrl).toBe(expectedUrl);
  });
});

describe('against a loopback server', () => {
  let server;
  let url;

  beforeEach(async () => {
    server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    url = `http://127.0.0.1:${server.address().port}/`;
  });

  afterEach(async () => {
    jest.useRealTimers();
    server.closeAllConnections();
    await once(server.close(), 'close');
  });

  function serveBody(body, { status = 200, headers = {} } = {}) {
    server.on('request', (_request, response) => response.writeHead(status, headers).end(body));
  }

  it('returns the text of the manifest', async () => {
    serveBody('{ "version": 7 }\n');
    expect(await contentSource.fetchManifest(url, signal)).toEqual({
      isOk: true,
      value: '{ "version": 7 }\n',
    });
  });

  it.each([
    { encoding: 'identity', encodeBody: (bytes) => bytes },
    { encoding: 'gzip', encodeBody: gzipSync },
  ])(
    'preserves the checksum of the built guide sent as $encoding',
    async ({ encoding, encodeBody }) => {
      const body = encodeBody(readFileSync('assets/guide.json'));
      serveBody(body, { headers: { 'Content-Encoding': encoding } });
      const { value } = await contentSource.fetchGuide(url, signal);
      expect(createHash('sha256').update(value).digest('hex')).toBe(manifest.checksum);
    },
  );

  it('asks caches not to answer with a stale manifest', async () => {
    server.on('request', (request, response) => response.end(request.headers['cache-control']));
    expect((await contentSource.fetchManifest(url, signal)).value).toContain('no-cache');
  });

  it('reports a missing file', async () => {
    serveBody('Not found', { status: 404 });
    expect((await contentSource.fetchManifest(url, signal)).reason).toBe('http-error');
  });

  it('reports a connection that closes during the body', async () => {
    server.on('request', (_request, response) => {
      response.writeHead(200, { 'Content-Length': 5000 }).write('{', () => response.destroy());
    });
    expect((await contentSource.fetchGuide(url, signal)).reason).toBe('network-error');
  });

  it('accepts a guide of exactly 10 MB', async () => {
    serveBody('x'.repeat(10_000_000));
    expect((await contentSource.fetchGuide(url, signal)).isOk).toBe(true);
  });

  it.each([
    { methodName: 'fetchManifest', byteCount: 64_001 },
    { methodName: 'fetchGuide', byteCount: 10_000_001 },
  ])('$methodName refuses $byteCount bytes', async ({ methodName, byteCount }) => {
    serveBody('x'.repeat(byteCount));
    expect((await contentSource[methodName](url, signal)).reason).toBe('too-large');
  });

  it.each([
    { methodName: 'fetchManifest', timeoutMs: 15_000 },
    { methodName: 'fetchGuide', timeoutMs: 60_000 },
  ])('$methodName times out after $timeoutMs ms', async ({ methodName, timeoutMs }) => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const pendingResult = contentSource[methodName](url, signal);
    await once(server, 'request');
    jest.advanceTimersByTime(timeoutMs);
    expect((await pendingResult).reason).toBe('timeout');
  });

  it.each(['fetchManifest', 'fetchGuide'])('%s stops when cancelled', async (methodName) => {
    const controller = new AbortController();
    server.on('request', () => controller.abort());
    expect((await contentSource[methodName](url, controller.signal)).reason).toBe('cancelled');
  });
});
