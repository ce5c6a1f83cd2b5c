import { createServer } from 'node:http';
import { playBookings } from './bookings';
import { handleRequest } from './server';

const PLAY_EVERY_MS = 250;
/** Two hundred riders comparing at once open thousands of connections in the same instant. */
const BACKLOG = 8192;

/** Longer than a comparison, so that the next one reuses its connections. Node's default is 5 s. */
const KEEP_ALIVE_TIMEOUT_MS = 15_000;

const [host, port] = process.argv.slice(2);

const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, handleRequest);
server.listen({ host, port: Number(port), backlog: BACKLOG }, () =>
  console.log(`Partners listening on ${host}:${port}`),
);
setInterval(playBookings, PLAY_EVERY_MS);
