import { request as forward, type IncomingMessage, type ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK } from '@/dev/emulators/project';

export type Signal = 'good' | 'cut' | 'hung';

/** Carries one phone's requests to the emulators, as well or as badly as a test wants. */
export class Connection {
  roundTripMs = 0;
  private signal: Signal = 'good';
  private readonly open = new Set<ServerResponse>();

  setSignal(signal: Signal): void {
    if (signal === this.signal) return;
    this.signal = signal;
    // A hung request stays open but loses data, so it can't be resumed either.
    if (signal !== 'hung') this.open.forEach((response) => response.destroy());
  }

  carry(request: IncomingMessage, response: ServerResponse, port: number): void {
    if (this.signal === 'cut') return void response.destroy();
    this.open.add(response);
    response.on('close', () => this.open.delete(response));

    let inFlight: Promise<unknown> = Promise.resolve();
    const deliver = (arrive: () => void): void => {
      const travel = this.roundTripMs > 0 && sleep(this.roundTripMs / 2);
      inFlight = Promise.all([inFlight, travel]).then(() => {
        if (this.signal === 'good' && !response.destroyed) arrive();
      });
    };
    const drop = (): void => deliver(() => response.destroy());

    deliver(() => {
      const { method, url: path, headers } = request;
      const onward = forward({ host: LOOPBACK, port, method, path, headers, agent: false }, (answer) => {
        deliver(() => response.writeHead(answer.statusCode ?? 502, answer.headers).flushHeaders());
        answer.on('data', (chunk) => deliver(() => response.write(chunk)));
        answer.on('end', () => deliver(() => response.end()));
        answer.on('error', drop);
      });
      onward.on('error', drop);
      response.on('close', () => onward.destroy());
      request.pipe(onward);
    });
  }
}
