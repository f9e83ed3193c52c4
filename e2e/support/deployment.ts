import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import path from 'node:path';

import { Client } from 'pg';

import { findFreePort, startDevServer, type DevServer } from '@dev/scripts/devServer';

function getDatabaseUrl(databaseName: string) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432');
  url.username ||= userInfo().username;
  url.pathname = databaseName;
  return url.href;
}

async function connectToDatabase(databaseName: string) {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect();
  return client;
}

/** The production entry on a database of its own, with Redis unreachable. */
export async function startDeployment(workDirectory: string) {
  const name = `ankura_temporary_${randomBytes(8).toString('hex')}`;
  const port = await findFreePort();
  const environment = {
    DATABASE_URL: getDatabaseUrl(name),
    JWT_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIR: path.join(workDirectory, 'media'),
    REDIS_URL: `redis-socket://${path.join(workDirectory, 'absent.sock')}`,
    // Above the error level, because the missing Redis is expected.
    LOG_LEVEL: 'error+1',
  };
  const startServer = () => startDevServer({ port, entry: 'server', environment });
  const cluster = await connectToDatabase('postgres');
  await cluster.query(`create database ${name} encoding 'UTF8' template template0`);
  let server: DevServer = await startServer();

  async function restartAround(action: () => Promise<unknown>) {
    await server.stop('SIGKILL');
    await action();
    server = await startServer();
  }

  return {
    url: server.url,
    connect: () => connectToDatabase(name),
    /** Kills the server, runs `action`, and starts the server again. */
    restartAround,
    createBackup: () =>
      restartAround(() => cluster.query(`create database ${name}_backup template ${name}`)),
    restoreBackup: () =>
      restartAround(async () => {
        await cluster.query(`drop database ${name} with (force)`);
        await cluster.query(`alter database ${name}_backup rename to ${name}`);
        execFileSync('server/bin/server', ['reset-epoch'], {
          env: { ...process.env, ...environment },
        });
      }),
    async destroy() {
      await server.stop('SIGKILL');
      await cluster.query(`drop database ${name} with (force)`);
      await cluster.query(`drop database if exists ${name}_backup`);
      await cluster.end();
    },
  };
}
