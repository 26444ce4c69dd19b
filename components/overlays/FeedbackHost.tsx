import { useState, type ReactNode } from 'react';
import { FeedbackContext } from './feedback';
import { createFeedbackStore } from './feedbackStore';
import { QuestionOutlet } from './QuestionOutlet';
import { ToastOutlet } from './ToastOutlet';

/** Draws the questions and toasts of everything inside it. Mount it once, in `ThemeRoot`. */
export function FeedbackHost({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createFeedbackStore);
  return (
    <FeedbackContext value={store}>
      {children}
      <ToastOutlet />
      <QuestionOutlet />
    </FeedbackContext>
  );
}
