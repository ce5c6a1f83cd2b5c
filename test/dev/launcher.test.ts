import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { context } from 'esbuild';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { DEV_STACK, LOOPBACK, portsFrom } from '../../dev/stack/address';
import { inStackFolder, logFileOf } from '../../dev/stack/folders';
import { allOrNone } from '../../dev/stack/launch';
import { typeScript, type Program } from '../../dev/stack/program';
import { Supervisor } from '../../dev/stack/supervisor';
import { bundleOptions } from '../../functions/buildBundle';
import { testStack } from '../support/address';

let folder: string;
let server: Server;
let port: number;

beforeEach(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'launcher-'));
  server = createServer().listen(0, LOOPBACK);
  await once(server, 'listening');
  port = (server.address() as AddressInfo).port;
});

afterEach(async () => {
  server.close();
  await rm(folder, { recursive: true });
});

describe('a stack that cannot start', () => {
  it.each([
    [['firebase'], /^Java is missing\. .*\n$/],
    [['java'], /^The Firebase CLI is missing\. .*\n$/],
    [['java', 'firebase'], /^Port \d+ \(auth\) is busy\. .*\n$/],
  ])('says why in one line, with %s on PATH and its first port taken', async (tools, line) => {
    for (const tool of tools)
      await writeFile(path.join(folder, tool), '#!/bin/sh', { mode: 0o755 });
    const [node, ...args] = typeScript('test/support/holdStack.ts');
    const env = { ...process.env, PATH: folder, KITNA_TEST_PORT: String(port) };
    const { status, stdout, stderr } = spawnSync(node, args, { env, encoding: 'utf8' });
    expect(stdout + stderr).toMatch(line);
    expect(status).toBe(1);
  });
});

it('gives the dev stack and the test stack no port in common', () => {
  const ports = [DEV_STACK, testStack].flatMap(stack => Object.values(stack.ports));
  expect(new Set(ports).size).toBe(20);
});

describe('the supervisor', () => {
  let supervisor: Supervisor;

  const program = (name: string, script: string): Program => ({
    name,
    command: [process.execPath, '-e', script],
    readyLine: /ready/,
  });

  /** Its child holds a connection to us, which closes when that child dies. */
  const startFamily = async (): Promise<Socket> => {
    const child = JSON.stringify(`net.connect(${port}, '${LOOPBACK}')`);
    const script = `child_process.spawn(process.execPath, ['-e', ${child}]); console.log('ready')`;
    const connected = once(server, 'connection');
    await supervisor.run(program('family', script));
    return ((await connected)[0] as Socket).resume();
  };

  beforeEach(async () => {
    supervisor = new Supervisor({ ...testStack, ports: portsFrom(port) });
    await mkdir(inStackFolder(supervisor.address, 'logs'), { recursive: true });
  });

  afterEach(async () => {
    await supervisor.stop();
    await rm(inStackFolder(supervisor.address), { recursive: true });
  });

  it('ends what its programs started, and starts nothing afterwards', async () => {
    const line = await startFamily();
    await supervisor.stop();
    await expect.poll(() => line.closed, { timeout: 10_000 }).toBe(true);
    await expect(supervisor.run(program('late', ''))).rejects.toThrow('The stack was stopped.');
  });

  it('stops the other parts when one fails to start, and points to its log', async () => {
    const line = await startFamily();
    const broken = supervisor.run(program('broken', 'console.error("no luck")'));
    await expect(allOrNone(supervisor, [broken])).rejects.toThrow(/logs\/broken\.log$/);
    await expect.poll(() => line.closed, { timeout: 10_000 }).toBe(true);
    const log = logFileOf(supervisor.address, 'broken');
    await expect.poll(() => readFile(log, 'utf8')).toBe('no luck\n');
  });

  it('reports a server that ends by itself', async () => {
    const script = `net.connect(${port}, '${LOOPBACK}'); console.log('ready')`;
    const connected = once(server, 'connection');
    await supervisor.run(program('frail', script));
    ((await connected)[0] as Socket).resetAndDestroy();
    expect(await supervisor.crashed).toMatch(/^The frail process failed\./);
  });
});

it('keeps the last good bundle when a rebuild fails', async () => {
  const entry = path.join(folder, 'entry.ts');
  const builder = await context({
    ...bundleOptions({ entry, outDir: folder }),
    logLevel: 'silent',
  });
  await writeFile(entry, 'export = { good: 1 };');
  await builder.rebuild();
  await writeFile(entry, 'export = {');
  await expect(builder.rebuild()).rejects.toThrow('Build failed');
  await builder.dispose();
  expect(await readFile(path.join(folder, 'index.js'), 'utf8')).toContain('good: 1');
});
