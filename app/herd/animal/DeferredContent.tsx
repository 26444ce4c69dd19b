import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Mounts and updates `children` in a transition after the parent commits. For content below the viewport. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const [content, setContent] = useState<ReactNode>(null);
  useEffect(() => startTransition(() => setContent(children)), [children]);
  return content;
}
