import type { ComponentProps, ReactNode } from 'react';

import { Page } from '@/components';

import { useNavigator } from '../navigation/routes';

/** A page that was opened from another, with the way back. */
export function StackPage(props: ComponentProps<typeof Page>): ReactNode {
  const navigator = useNavigator();
  return <Page onBack={() => navigator.goBack()} {...props} />;
}
