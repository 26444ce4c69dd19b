import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useFeedback } from '@/components';

import { useNavigator } from '../navigation/routes';

export const LEAVE_QUESTION = {
  title: 'Leave without saving?',
  message: 'What you entered here will be lost.',
  confirm: 'Leave',
  cancel: 'Keep editing',
  danger: true,
};

/** Asks before unsaved work is left, by any way out. Call the returned function once it is saved. */
export function useLeaveGuard(hasUnsavedWork: boolean): () => void {
  const navigator = useNavigator();
  const { ask } = useFeedback();
  const isReleased = useRef(false);
  usePreventRemove(hasUnsavedWork, ({ data }) => {
    if (isReleased.current) return navigator.dispatch(data.action);
    void ask(LEAVE_QUESTION).then((leave) => leave && navigator.dispatch(data.action));
  });
  return () => {
    isReleased.current = true;
  };
}
