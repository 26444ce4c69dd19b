import type { ReactNode } from 'react';

import { Waiting } from '@/components';

import { StackPage } from '../shared/StackPage';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { ImportResultPage } from './ImportResultPage';
import { ImportReviewPage } from './ImportReviewPage';
import { ImportSourcePage } from './ImportSourcePage';
import { TaskStatus } from './TaskStatus';
import { useImportFlow } from './useImportFlow';

export function ImportScreen(): ReactNode {
  const flow = useImportFlow();
  const { session, pastedText } = flow;
  const hasAnswers = !!session && Object.keys(session.answers).length > 0;
  useLeaveGuard(!session?.isSaved && (flow.isSaving || hasAnswers || pastedText !== ''));

  if (!session) return <ImportSourcePage flow={flow} />;
  if (session.isSaved) return <ImportResultPage flow={flow} session={session} />;
  if (!flow.isSaving) return <ImportReviewPage flow={flow} session={session} />;
  return (
    <StackPage title="Import" footer={<TaskStatus runner={flow.runner} />}>
      <Waiting label="Saving on this phone. If you cancel, nothing is added." />
    </StackPage>
  );
}
