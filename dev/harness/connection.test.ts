import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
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
  const ask = (name: string) => fetch(`http://127.0.0.1:${server.port}/v1/projects/${name}`);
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
  const carry = vi.spyOn(connection, 'carry');
  connection.setSignal('hung');
  const response = ask('during');
  await vi.waitFor(() => expect(carry).toHaveBeenCalled(), 30_000);
  expect(await Promise.race([response, sleep(200, 'pending')])).toBe('pending');
  connection.setSignal('good');
  await expect(response).rejects.toThrow();
  await ask('after');
  expect(received).toEqual(['after']);
});
