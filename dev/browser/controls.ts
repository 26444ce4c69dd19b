import type { EmulatorPorts } from '@/dev/emulators/project';

export type Fault = 'storage' | 'uploads';

/** What a test, or a developer at the browser's console, can set. */
declare global {
  interface Window {
    emulatorPorts?: EmulatorPorts;
    faults?: Fault[];
  }
}

export function failIfAsked(fault: Fault): void {
  if (window.faults?.includes(fault)) throw new Error(`Simulated fault in ${fault}.`);
}
