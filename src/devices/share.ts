/** Produces a file that may be too large to hold in memory, one chunk at a time. */
export type ChunkedContent = (appendChunk: (chunk: Uint8Array) => void) => Promise<void>;

export interface SharedFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  /** Text is written as UTF-8. */
  content: string | ChunkedContent;
}

/** In points. Android takes a page's margin from the HTML, so give it in an `@page` rule too. */
export const PAGE_MARGIN = 36;

export interface PrintedPages {
  /** With its extension. */
  name: string;
  html: string;
  /** In points. US Letter upright (612 by 792) unless given. */
  page?: { width: number; height: number };
}

/** The system's share sheet. Each call settles when the sheet closes, whether or not anything was sent. */
export interface Share {
  text(message: string): Promise<void>;
  file(file: SharedFile): Promise<void>;
  pdf(pages: PrintedPages): Promise<void>;
}
