import type { EmulatorPorts } from '@/dev/emulators/project';

export type Fault = 'storage' | 'uploads';

/** What a test, or a developer at the browser's console, can set. */
declare global {
  interface Window {
    emulatorPorts?: EmulatorPorts;
    faults?: Fault[];
    /** Each storage call awaits the result. `key` is empty unless the call reads or writes one value. */
    storageGate?: (key: string) => Promise<void> | undefined;
    /** The phone's text size, where 2 is 200%. It is read once, before the app starts. */
    fontScale?: number;
  }
}

export function failIfAsked(fault: Fault): void {
  if (window.faults?.includes(fault)) throw new Error(`Simulated fault in ${fault}.`);
}
