// The process behind singleProcess.ts: every function of the dev bundle, and their task queue.
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { setImmediate } from 'node:timers/promises';
import { http, type HttpFunction } from '@google-cloud/functions-framework';
import { getTestServer } from '@google-cloud/functions-framework/testing';
import express, { type RequestHandler } from 'express';
import { request } from 'undici';
import { functionUrl } from '../../dev/stack/address';
import { inStackFolder } from '../../dev/stack/folders';
import { testStack } from './address';
import type { Usage } from './singleProcess';

const MEGABYTE = 2 ** 20;

// tsx enables source maps, which slow down the stack trace that every Firestore call captures.
process.setSourceMapsEnabled(false);

const bundle = createRequire(__filename)(inStackFolder(testStack, 'functions'));
const functions = express();

for (const [name, handler] of Object.entries<HttpFunction>(bundle)) {
  http(name, handler);
  const { pathname } = new URL(functionUrl(testStack, name));
  const frameworkApp = getTestServer(name).listeners('request') as RequestHandler[];
  // The second path is the one that the emulator gives a scheduled function.
  functions.use([pathname, `${pathname}-0`], frameworkApp);
}

functions.get('/usage', async (_request, response) => {
  // `node:domain` releases a request only in the destroy hooks that follow the first collection.
  gc?.();
  await setImmediate();
  gc?.();
  const heapMb = process.memoryUsage().heapUsed / MEGABYTE;
  const peakRssMb = process.resourceUsage().maxRSS / 1024;
  const sockets = process.getActiveResourcesInfo().filter(kind => kind === 'TCPSocketWrap').length;
  response.json({ peakRssMb, heapMb, sockets } satisfies Usage);
});

/** Runs each task once, at once. A task that fails is left to the sweep. */
const taskQueue = express().post(
  '/projects/:project/locations/:region/queues/:name/tasks',
  express.json(),
  ({ params, body }, response) => {
    response.json({});
    request(functionUrl(testStack, params.name), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: Buffer.from(body.task.httpRequest.body, 'base64'),
    })
      .then(answer => answer.body.dump())
      .catch(console.error);
  },
);

const { host, ports } = testStack;
// Only clients close idle connections. A busy client would reuse one that the server had closed.
const serverOptions = { keepAliveTimeout: 0 };
const port = Number(process.argv[2]);
const serveFunctions = (): unknown =>
  createServer(serverOptions, functions).listen(port, host, () =>
    console.log('Functions listening'),
  );

// A second instance, on another port, shares the first one's task queue.
if (port !== ports.functions) serveFunctions();
else createServer(serverOptions, taskQueue).listen(ports.tasks, host, serveFunctions);
