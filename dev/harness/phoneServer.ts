import { readFile } from 'node:fs/promises';
import { createServer, type ServerResponse } from 'node:http';
import path from 'node:path';
import { DEMO_PROJECT, LOOPBACK, type EmulatorPorts } from '@/dev/emulators/project';
import { listen } from '@/dev/ports';
import { Connection } from './connection';
import { WEB_BUILD } from './webBuild';

const EMULATOR_PATHS: [string, keyof EmulatorPorts][] = [
  ['/identitytoolkit.googleapis.com/', 'auth'],
  ['/securetoken.googleapis.com/', 'auth'],
  ['/google.firestore.v1.Firestore/', 'firestore'],
  ['/v1/projects/', 'firestore'],
  [`/${DEMO_PROJECT.projectId}/`, 'functions'],
];
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
};

export interface PhoneServer {
  port: number;
  connection: Connection;
  close(): void;
}

export function emulatorFor(url: string): keyof EmulatorPorts | undefined {
  return EMULATOR_PATHS.find(([part]) => url.includes(part))?.[1];
}

async function serveFile(url: string, response: ServerResponse): Promise<void> {
  const pathname = path.normalize(decodeURIComponent(new URL(url, `http://${LOOPBACK}`).pathname));
  const file = path.join(WEB_BUILD, path.extname(pathname) ? pathname : 'index.html');
  const content = await readFile(file);
  response.setHeader('content-type', CONTENT_TYPES[path.extname(file)] ?? 'application/octet-stream');
  // An installed app doesn't fetch its code again at a restart.
  response.setHeader('cache-control', 'max-age=86400, immutable').end(content);
}

/** Serves the web build to one phone, always, and the emulators through a connection that can fail. */
export async function startPhoneServer(ports: EmulatorPorts): Promise<PhoneServer> {
  const connection = new Connection();
  const server = createServer({ requestTimeout: 0 }, (request, response) => {
    const { url = '/' } = request;
    const emulator = emulatorFor(url);
    if (emulator) connection.carry(request, response, ports[emulator]);
    else serveFile(url, response).catch(() => response.writeHead(404).end());
  });
  return { port: await listen(server), connection, close: () => server.close().closeAllConnections() };
}
