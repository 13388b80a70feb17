import { createApp } from '../app';
import { afterThisTest } from '../testing/site';

test.each([
  [{ code: 'ENOSPC' }, 503],
  [{ code: 'ECONNREFUSED' }, 503],
  [{ code: '57P03' }, 503],
  [{ message: 'Connection terminated due to connection timeout' }, 503],
  [{ code: '23505' }, 500],
  [{}, 500],
])('the fault %j is answered with %i, and its detail stays private', async (fault, status) => {
  const error = Object.assign(new Error('Quillfeather'), fault);
  const app = createApp().get('/', () => Promise.reject(error));
  afterThisTest(() => app.close());
  const response = await fetch(await app.listen({ host: '127.0.0.1', port: 0 }));
  expect(response.status).toBe(status);
  expect(await response.text()).not.toContain(error.message);
});
