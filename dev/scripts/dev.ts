import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { openDemoFarm } from '../demo';
import { buildDevServer, findFreePort, ServerExitError, startDevServer } from './devServer';
import { DEMO_CREDENTIALS } from '../demo/login';
import { connectToServer } from '../node/services';

const METRO_PORT = process.env.METRO_PORT ?? '8081';

async function runMetro(serverPort: number): Promise<void> {
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--dev-client', '--port', METRO_PORT],
    {
      stdio: 'inherit',
      env: {
        EXPO_OFFLINE: '1',
        ...process.env,
        EXPO_PUBLIC_FOLDER: 'dev/public',
        EXPO_PUBLIC_SERVER_PORT: String(serverPort),
      },
    },
  );
  process.on('SIGINT', () => metro.kill('SIGINT'));
  process.on('SIGTERM', () => metro.kill('SIGTERM'));
  await once(metro, 'exit');
  process.exitCode = metro.exitCode ?? 0;
}

async function runDevelopment(): Promise<void> {
  buildDevServer();
  const port = await findFreePort(Number(process.env.PORT ?? 8080));
  const server = await startDevServer({ port });
  try {
    await openDemoFarm(connectToServer(server.url));
    console.log(`Server:     ${server.url}`);
    console.log(`Preview:    http://localhost:${METRO_PORT}/preview.html`);
    console.log(`Demo login: ${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}`);
    await runMetro(port);
  } finally {
    await server.stop();
  }
}

runDevelopment().catch((error: Error) => {
  if (!(error instanceof ServerExitError)) console.error(error.message);
  process.exitCode = 1;
});
