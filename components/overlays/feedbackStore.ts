import { AccessibilityInfo } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** A yes-or-no question. `confirm` and `cancel` are the words on its buttons. */
export interface Question {
  title: string;
  message?: string;
  confirm: string;
  cancel?: string;
  danger?: boolean;
}

/** A passing message, with at most one thing to do about it. */
export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** The two ways in which a screen speaks up. */
export interface Feedback {
  ask: (question: Question) => Promise<boolean>;
  toast: (toast: Toast) => void;
  dismissToast: () => void;
}

interface FeedbackState {
  feedback: Feedback;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  /** `sheet` is the one that was on top when the toast was raised. */
  toast: (Toast & { sheet: string | undefined; dismiss: () => void }) | null;
  /** The open sheets, lowest first. Each is a native window that hides whatever the root draws. */
  sheets: string[];
  /** The mounted pages, oldest first, each with how far down the screen a toast may reach. */
  floors: { page: string; y?: number }[];
}

export type FeedbackStore = StoreApi<FeedbackState>;

const READING_MS = 4000;
const ACTING_MS = 8000;

export function createFeedbackStore(): FeedbackStore {
  return createStore<FeedbackState>((set, get) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const dismiss = (): void => set({ toast: null });

    function toast(next: Toast): void {
      AccessibilityInfo.announceForAccessibility(next.message);
      clearTimeout(timer);
      timer = setTimeout(dismiss, next.action ? ACTING_MS : READING_MS);
      set({ toast: { ...next, sheet: get().sheets.at(-1), dismiss } });
    }

    function ask(question: Question): Promise<boolean> {
      // A double tap asks twice, and one "yes" must not act twice.
      get().question?.answer(false);
      return new Promise((resolve) => {
        const answer = (confirmed: boolean): void => {
          set({ question: null });
          resolve(confirmed);
        };
        set({ question: { ...question, answer } });
      });
    }

    return {
      feedback: { ask, toast, dismissToast: dismiss },
      question: null,
      toast: null,
      sheets: [],
      floors: [],
    };
  });
}
