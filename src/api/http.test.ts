import { once } from 'node:events';

import { createHttpClient } from './http';

test('a request that the transport never times out fails as a timeout', async () => {
  const adapter = async ({ signal }) => {
    await once(signal, 'abort');
    throw new Error('aborted');
  };
  const request = createHttpClient({ baseUrl: 'memory://server', adapter }).get('/', {
    timeout: 1,
  });
  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

test("a captive portal's page fails without counting as a rejection", async () => {
  const adapter = async (config) => ({ status: 200, data: '<html>', headers: {}, config });
  const request = createHttpClient({ baseUrl: 'memory://server', adapter }).get('/');
  await expect(request).rejects.toMatchObject({ isRejection: false });
});
