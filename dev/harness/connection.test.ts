import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { listen } from '@/dev/ports';
import { startPhoneServer } from './phoneServer';

/** A phone's server in front of an emulator that answers every request with a stream that never ends. */
async function connect() {
  const received: unknown[] = [];
  const emulator = createServer((request, response) => {
    received.push(request.url?.split('/').pop());
    response.write('open');
  });
  const port = await listen(emulator);
  const server = await startPhoneServer({ auth: port, firestore: port, functions: port });
  onTestFinished(() => {
    server.close();
    emulator.close().closeAllConnections();
  });
  const ask = (name: string, signal?: AbortSignal) =>
    fetch(`http://127.0.0.1:${server.port}/v1/projects/${name}`, { signal });
  return { ...server, ask, received };
}

test('a cut breaks open streams and lets nothing through until it is restored', async () => {
  const { connection, ask, received } = await connect();
  const stream = await ask('before');
  connection.setSignal('cut');
  await expect(stream.text()).rejects.toThrow();
  await expect(ask('during')).rejects.toThrow();
  connection.setSignal('good');
  await ask('after');
  expect(received).toEqual(['before', 'after']);
});

test('a hung connection neither answers nor fails', async () => {
  const { connection, ask, received } = await connect();
  connection.setSignal('hung');
  await expect(ask('during', AbortSignal.timeout(200))).rejects.toMatchObject({ name: 'TimeoutError' });
  connection.setSignal('good');
  await ask('after');
  expect(received).toEqual(['after']);
});
