export interface PickedDocument {
  name: string;
  /** In bytes, so that an oversized file can be refused unread. */
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface Documents {
  /** Resolves to nothing when the user backs out. */
  pick(): Promise<PickedDocument | undefined>;
}
