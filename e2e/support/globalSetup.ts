import { execSync } from 'node:child_process';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { openDemoFarm } from '@dev/demo';
import { connectToServer } from '@dev/node/services';
import { buildDevServer, findFreePort, startDevServer } from '@dev/scripts/devServer';

/** Serves the exported preview, and the Go server with the demo farm on a temporary database. */
export default async function setUpServers() {
  if (!process.env.REUSE_PREVIEW) execSync('npm run export:preview');
  const servePreview = sirv('dev/dist', { dotfiles: true });
  buildDevServer();
  const server = await startDevServer({ port: await findFreePort(), isTemporary: true });
  try {
    await openDemoFarm(connectToServer(server.url));
  } catch (error) {
    await server.stop();
    throw error;
  }
  const previewPort = await findFreePort();
  const preview = createServer(servePreview).listen(previewPort, '127.0.0.1');

  process.env.E2E_SERVER_URL = server.url;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${previewPort}/?server=${server.url}`;
  return async () => {
    preview.close();
    await server.stop();
  };
}
