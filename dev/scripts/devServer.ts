import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const STARTUP_TIMEOUT_MS = 120_000;

/** The server exited while starting, and has printed the cause itself. */
export class ServerExitError extends Error {}

export interface DevServer {
  url: string;
  pid: number | undefined;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export interface DevServerOptions {
  port: number;
  /** `server` is the production entry. */
  entry?: 'devserver' | 'server';
  /** Runs on a new database, which is dropped when the server stops. */
  isTemporary?: boolean;
  environment?: Record<string, string>;
}

/** Returns `port` if it is free, or any free port when it is 0. */
export async function findFreePort(port = 0): Promise<number> {
  const probe = createServer().listen(port);
  await once(probe, 'listening');
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}

export function buildDevServer(): void {
  const { error, status } = spawnSync('go', ['build', '-o', 'bin/', './cmd/...'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (error) throw new Error('Go was not found on PATH. Install Go 1.26 or later.');
  if (status !== 0) throw new Error(`go build exited with status ${status}`);
}

/** Starts the binary from `buildDevServer`, and waits until it is ready. */
export async function startDevServer({
  port,
  entry = 'devserver',
  isTemporary,
  environment,
}: DevServerOptions): Promise<DevServer> {
  const child = spawn(
    path.join(SERVER_DIRECTORY, 'bin', entry),
    isTemporary ? ['-temporary'] : [],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...environment, PORT: String(port) },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  const url = `http://127.0.0.1:${port}`;
  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    await exit;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${url}/readyz`).catch(() => null);
    if (response?.ok) return { url, pid: child.pid, stop };
    await sleep(100);
  }
  if (child.exitCode !== null)
    throw new ServerExitError(`The server exited with status ${child.exitCode}`);
  await stop();
  throw new Error(`The server was not ready within ${STARTUP_TIMEOUT_MS} ms`);
}
