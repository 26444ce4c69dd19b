/** The part of saxen's API that is in use. The package ships no types. */
declare module 'saxen' {
  /** `write` and `end` throw if the XML is malformed. Entities are left for `decode`. */
  export class Parser {
    on(event: 'openTag', listener: (name: string, getAttributes: () => Record<string, string>) => void): this;
    on(event: 'closeTag' | 'text' | 'cdata', listener: (value: string) => void): this;
    write(chunk: string): this;
    end(): void;
  }

  export function decode(text: string): string;
}
