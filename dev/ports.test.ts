import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, test } from 'vitest';
import { listen, requireFreePort } from './ports';

test('a busy port is named, with what to do about it', async () => {
  const holder = createServer();
  const port = await listen(holder);
  await expect(requireFreePort(port, 'the app', 'move it')).rejects.toThrow(
    `Port ${port}, for the app, is in use. Stop what holds it, or move it.`,
  );
  await once(holder.close(), 'close');
  await expect(requireFreePort(port, 'the app', 'move it')).resolves.toBeUndefined();
});
