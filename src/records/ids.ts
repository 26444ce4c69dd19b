export type Id = string;

export const ID_PATTERN = /^[A-Za-z0-9-]{1,64}$/;

const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const ID_LENGTH = 16;
const IDS_PER_DRAW = 64;

/** Makes ids of about 95 random bits. Bytes are drawn in bulk, since each draw is a native call. */
export function createIdSource(randomBytes: (count: number) => Uint8Array): () => Id {
  let pool: Uint8Array = new Uint8Array();
  let used = 0;
  return () => {
    if (used === pool.length) {
      pool = randomBytes(ID_LENGTH * IDS_PER_DRAW).map((byte) => ALPHABET.charCodeAt(byte % ALPHABET.length));
      used = 0;
    }
    return String.fromCharCode(...pool.subarray(used, (used += ID_LENGTH)));
  };
}
