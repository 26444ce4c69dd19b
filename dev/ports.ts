import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { LOOPBACK } from './emulators/project';

/** Listens on this computer alone, on any free port unless one is given. */
export async function listen(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK), 'listening');
  return (server.address() as AddressInfo).port;
}

/** A different free port for each name. */
export async function freePorts<Name extends string>(names: Name[]): Promise<Record<Name, number>> {
  const holders = names.map((name) => ({ name, server: createServer() }));
  const ports = await Promise.all(holders.map(async ({ name, server }) => [name, await listen(server)]));
  await Promise.all(holders.map(({ server }) => once(server.close(), 'close')));
  return Object.fromEntries(ports);
}

export async function requireFreePort(port: number, neededFor: string, remedy: string): Promise<void> {
  const server = createServer();
  await listen(server, port).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port}, for ${neededFor}, is in use. Stop what holds it, or ${remedy}.`);
  });
  await once(server.close(), 'close');
}
