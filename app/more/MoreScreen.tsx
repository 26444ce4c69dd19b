import type { ReactNode } from 'react';

import { ListLine, Section, Text, type IconName } from '@/components';
import { useDevices } from '@/src/hooks/useDevices';
import { useRanch } from '@/src/hooks/useRanch';
import { useSession } from '@/src/hooks/useSession';

import { useNavigator, type Routes } from '../navigation/routes';
import { TabPage } from '../shared/TabPage';
import { SignOutLine } from './SignOutLine';
import { ThemeLine } from './ThemeLine';

interface MenuLine {
  title: string;
  detail: string;
  icon: IconName;
  /** One that needs no parameters. */
  route: { [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never }[keyof Routes];
  ownerOnly?: boolean;
}

const MENU: Record<string, MenuLine[]> = {
  Herd: [
    { title: 'Groups', detail: 'Head counts and moves', icon: 'select-group', route: 'Groups' },
    { title: 'Products', detail: 'Vaccines and drugs, from their labels', icon: 'needle', route: 'Products' },
    {
      title: 'What is due',
      detail: 'Boosters, follow-ups and births',
      icon: 'calendar-clock-outline',
      route: 'Due',
    },
    {
      title: 'Chute workings',
      detail: 'Who came through, and what they got',
      icon: 'gate',
      route: 'Workings',
    },
  ],
  Books: [
    {
      title: 'Reports',
      detail: 'To read here, or share as CSV or PDF',
      icon: 'file-chart-outline',
      route: 'Reports',
    },
    {
      title: 'Sales and purchases',
      detail: 'Every load, with its price',
      icon: 'cash-multiple',
      route: 'Trades',
      ownerOnly: true,
    },
    {
      title: 'Expenses',
      detail: 'Labor, feed, vet and the rest',
      icon: 'receipt-text-outline',
      route: 'Expenses',
      ownerOnly: true,
    },
  ],
  Ranch: [
    { title: 'Crew', detail: 'Who keeps these records', icon: 'account-multiple-outline', route: 'Crew' },
    {
      title: 'Ranch settings',
      detail: 'Name, units and currency',
      icon: 'barn',
      route: 'RanchSettings',
      ownerOnly: true,
    },
  ],
  Data: [
    {
      title: 'Import',
      detail: 'Animals or weights from a spreadsheet',
      icon: 'tray-arrow-down',
      route: 'Import',
      ownerOnly: true,
    },
    {
      title: 'Export everything',
      detail: 'Every record and photo, in one zip',
      icon: 'tray-arrow-up',
      route: 'Export',
      ownerOnly: true,
    },
    {
      title: 'What is stored where',
      detail: 'And who can see it',
      icon: 'shield-lock-outline',
      route: 'Privacy',
    },
    {
      title: 'Request data deletion',
      detail: 'Erase the ranch for everyone',
      icon: 'delete-forever-outline',
      route: 'DeleteRanch',
      ownerOnly: true,
    },
  ],
};

export function MoreScreen(): ReactNode {
  const navigator = useNavigator();
  const ranch = useRanch();
  const { account } = useSession();
  const { appVersion } = useDevices();
  return (
    <TabPage title="More" hasInputs={false}>
      {Object.entries(MENU).map(([heading, lines]) => (
        <Section key={heading} title={heading}>
          {lines
            .filter(({ ownerOnly }) => ranch.role === 'owner' || !ownerOnly)
            .map(({ title, detail, icon, route }) => (
              <ListLine
                key={route}
                title={title}
                detail={detail}
                icon={icon}
                chevron
                onPress={() => navigator.navigate(route as never)}
              />
            ))}
        </Section>
      ))}
      <Section title="You">
        <ListLine
          title="Your account"
          detail={account?.email}
          icon="account-circle-outline"
          chevron
          onPress={() => navigator.navigate('Account')}
        />
        <ThemeLine />
        <SignOutLine />
      </Section>
      <Text variant="caption" tone="muted">
        Headgate {appVersion}
      </Text>
    </TabPage>
  );
}
