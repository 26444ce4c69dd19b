import type { Random } from '@/dev/sample/random';
import { Denied, MEMBERS, SETTINGS, type RanchServer } from '@/src/offline/server';
import { mayRead, type Kind } from '@/src/records/kinds';
import type { Role } from '@/src/records/ranch';

import type { Process } from './disk';
import type { Row, Server } from './server';
import type { SimulatedClock } from './simulatedClock';

/** Firestore gives up on a commit after a minute. */
const LONGEST_COMMIT_MS = 60_000;

/** A phone's way to the server. It outlasts restarts. */
export class Line {
  /** A hung line fails nothing and answers nothing. */
  signal: 'good' | 'cut' | 'hung' = 'good';
  isSignedIn = true;
  /** The chance that a message is late, that a commit lands late, and that a reply is lost. */
  unreliability = 0;
  /** Counted as Firestore bills them. */
  reads = 0;
  writes = 0;
  readonly listeners = new Set<() => void>();

  set(changes: Partial<Pick<Line, 'signal' | 'isSignedIn'>>): void {
    Object.assign(this, changes);
    for (const listener of [...this.listeners]) listener();
  }
}

interface ClientSetup {
  role: Role;
  line: Line;
  server: Server;
  timeline: SimulatedClock;
  process: Process;
  random: Random;
}

/** Behaves as the Firestore SDK does behind `createFirestoreRanchServer`, and at times worse. */
export function simulatedClient({ role, line, server, timeline, process, random }: ClientSetup): RanchServer {
  const isUnlucky = (): boolean => random.chance(line.unreliability);
  const travel = (): number => (isUnlucky() ? random.between(500, 15_000) : random.between(100, 150));
  const mayOpen = (kind: string): boolean => line.isSignedIn && mayRead(role, kind as Kind);

  /** Like the SDK's writes: tried again, for as long as the app lives, until a reply gets through. */
  function persistently<Result>(handle: (reply: (result: Result | Denied) => void) => void): Promise<Result> {
    return new Promise((resolve, reject) => {
      const wake = (): void => {
        line.listeners.delete(wake);
        process.after(0, attempt);
      };
      const reply = (result: Result | Denied): void =>
        void process.after(travel(), () => {
          if (line.signal !== 'good' || isUnlucky()) attempt();
          else if (result instanceof Denied) reject(result);
          else resolve(result);
        });
      const attempt = (): void => {
        if (line.signal !== 'good') line.listeners.add(wake);
        // A request that has left the phone arrives even if the app is killed.
        else timeline.after(travel(), () => (line.isSignedIn ? handle(reply) : reply(new Denied())));
      };
      attempt();
    });
  }

  function once<Result>(kind: string, answer: () => Result): Promise<Result> {
    return new Promise((resolve, reject) =>
      process.after(travel(), () => {
        const result = mayOpen(kind) ? answer() : new Denied();
        line.reads++;
        process.after(travel(), () => {
          if (line.signal !== 'good' || isUnlucky()) reject(new Error('No answer.'));
          else if (result instanceof Denied) reject(result);
          else resolve(result);
        });
      }),
    );
  }

  return {
    write: (records) =>
      persistently((reply) => {
        const time = timeline.now * 1000;
        line.writes += records.length;
        const delay = isUnlucky() ? random.between(0, LONGEST_COMMIT_MS) : 0;
        timeline.after(delay, () => reply(server.commit(role, records, time)));
      }),
    read: (kind, name) => once(kind, () => structuredClone(server.get(kind, name))),
    count: (kind) => once(kind, () => server.rows(kind).size),
    async time() {
      const time = await persistently<number>((reply) => reply(timeline.now * 1000));
      return once(SETTINGS, () => time);
    },
    redial: async () => {},

    watch(kind, after, { onPage, onOffline, onError }) {
      let delivered: Set<Row> | undefined;
      let state: 'idle' | 'asking' | 'askAgain' | 'stopped' = 'idle';
      const stop = (): void => {
        state = 'stopped';
        server.listeners.delete(hear);
        line.listeners.delete(ask);
      };
      const arrive = (rows: Row[] | undefined): void => {
        if (state === 'stopped') return;
        const isOutdated = state === 'askAgain';
        state = 'idle';
        if (isOutdated) ask();
        if (line.signal === 'cut' && kind === MEMBERS) onOffline();
        if (line.signal !== 'good') return;
        if (!rows) {
          stop();
          return onError(new Denied());
        }
        const documents = rows.filter((row) => !delivered?.has(row)).map((row) => ({ ...row.document }));
        const last = rows.at(-1);
        line.reads += delivered ? documents.length : Math.max(1, documents.length);
        delivered = new Set(rows);
        onPage({
          documents,
          last: last && { time: last.time, name: last.name },
          isFull: rows.length === server.pageSize,
        });
      };
      function ask(): void {
        if (state === 'asking') state = 'askAgain';
        if (state !== 'idle') return;
        state = 'asking';
        const rows = mayOpen(kind) ? server.page(kind, after) : undefined;
        process.after(travel(), () => arrive(rows));
      }
      function hear(changedKind: string): void {
        if (changedKind === kind) ask();
      }
      server.listeners.add(hear);
      line.listeners.add(ask);
      ask();
      return stop;
    },
  };
}
