import { useFeedback } from '@/components';
import { useSession } from '@/src/hooks/useSession';

import { useRequest } from '../shared/useRequest';

/** Asks, with any `warning` added to the question, then deletes the user's account. */
export function useAccountDeletion(): { busy: boolean; start(warning?: string): Promise<void> } {
  const session = useSession();
  const { ask } = useFeedback();
  const { busy, run } = useRequest();

  async function start(warning = ''): Promise<void> {
    const isSure = await ask({
      title: 'Delete your account?',
      message: `Your email and password are erased for good. What you recorded for a ranch stays with it, under your name.${warning}`,
      confirm: 'Delete my account',
      danger: true,
    });
    if (isSure) await run(() => session.deleteAccount());
  }

  return { busy, start };
}
