import { startTransition, useDeferredValue, useEffect, useState, type ReactNode } from 'react';

/** Mounts `children` in a background render after the parent's first paint. Updates are immediate. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

/** Mounts and updates `children` in a transition after the parent commits. For content below the viewport. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const [content, setContent] = useState<ReactNode>(null);
  useEffect(() => startTransition(() => setContent(children)), [children]);
  return content;
}
