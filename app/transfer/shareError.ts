/** Replaces a file system or share sheet error with a message for the user. */
export function translateShareError(cause: unknown): never {
  throw new Error('The file could not be shared. Check that the phone has room, and try again.', { cause });
}
