import { useState, type ReactNode } from 'react';

import { Notice } from '@/components';

import { formatExcerpt } from './formatExcerpt';

/** The notes from the animal's form. They often hold a handling warning, so they precede the figures. */
export function NotesNotice({ notes }: { notes: string }): ReactNode {
  const [isExpanded, setExpanded] = useState(false);
  const excerpt = formatExcerpt(notes);
  const toggleAction = { label: isExpanded ? 'Less' : 'Read all', onPress: () => setExpanded(!isExpanded) };
  return (
    <Notice
      icon="note-text-outline"
      message={isExpanded ? notes : excerpt}
      action={excerpt === notes ? undefined : toggleAction}
    />
  );
}
