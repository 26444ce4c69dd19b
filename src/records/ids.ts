export type Id = string;

export const ID_PATTERN = /^[A-Za-z0-9-]{1,64}$/;

const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const ID_LENGTH = 16;
const IDS_PER_DRAW = 64;

/** Makes ids of about 95 random bits. Bytes are drawn in bulk, since each draw is a native call. */
export function createIdSource(randomBytes: (count: number) => Uint8Array): () => Id {
  const characterCodes = new Array<number>(ID_LENGTH).fill(0);
  let bytes: Uint8Array = new Uint8Array();
  let offset = 0;
  return () => {
    if (offset === bytes.length) {
      bytes = randomBytes(ID_LENGTH * IDS_PER_DRAW);
      offset = 0;
    }
    for (let index = 0; index < ID_LENGTH; index++) {
      characterCodes[index] = ALPHABET.charCodeAt((bytes[offset++] as number) % ALPHABET.length);
    }
    return String.fromCharCode(...characterCodes);
  };
}
