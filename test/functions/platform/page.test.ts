import { logEntries } from '../support/logEntries';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import { expect, it, onTestFinished, vi } from 'vitest';
import {
  PAGES_PER_MINUTE,
  noticePage,
  pageFunction,
  type Page,
} from '../../../functions/src/platform/page';

type Visit = (forwardedFor?: string) => Promise<{ status: number; headers: Headers; text: string }>;

/** Hosts a page as Cloud Functions does, behind a proxy that it trusts. */
const host = async (render: () => Promise<Page>): Promise<Visit> => {
  const page = pageFunction({}, render) as unknown as RequestHandler;
  const server = express().enable('trust proxy').use(page).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return async (forwardedFor = '192.0.2.1') => {
    const response = await fetch(url, { headers: { 'X-Forwarded-For': forwardedFor } });
    return { status: response.status, headers: response.headers, text: await response.text() };
  };
};

it('shows a notice that retries by itself when a page fails, and only logs the cause', async () => {
  const visit = await host(() => Promise.reject(new Error('Firestore is down')));
  const { status, headers, text } = await visit();
  expect([status, headers.get('refresh'), headers.get('cache-control')]).toEqual([
    503,
    '10',
    'no-store',
  ]);
  expect(text).toContain('<h1>We could not load this page</h1>');
  expect(text).not.toContain('Firestore');
  expect(logEntries).toMatchObject([
    { severity: 'ERROR', message: expect.stringContaining('Firestore is down') },
  ]);
});

it('turns away an address past its rate, whoever it claims to be, and no other', async () => {
  const render = vi.fn(async () =>
    noticePage({ status: 200, tone: 'done', title: 'Hi', text: '' }),
  );
  const visit = await host(render);
  for (let count = 0; count < PAGES_PER_MINUTE; count++) await visit();

  const { status, headers, text } = await visit('192.0.2.99, 192.0.2.1');
  expect([status, headers.get('refresh')]).toEqual([429, '20']);
  expect(text).toContain('Too many visits from your network');
  expect(render).toHaveBeenCalledTimes(PAGES_PER_MINUTE);
  expect((await visit('192.0.2.2')).status).toBe(200);
});

it('counts each client separately behind KITNA_LOAD_BALANCER_IP', async () => {
  vi.stubEnv('KITNA_LOAD_BALANCER_IP', '198.51.100.1');
  const visit = await host(async () =>
    noticePage({ status: 200, tone: 'done', title: 'Hi', text: '' }),
  );
  for (let count = 0; count < PAGES_PER_MINUTE; count++) await visit('192.0.2.1, 198.51.100.1');

  expect((await visit('192.0.2.1, 198.51.100.1')).status).toBe(429);
  expect((await visit('192.0.2.2, 198.51.100.1')).status).toBe(200);
});
