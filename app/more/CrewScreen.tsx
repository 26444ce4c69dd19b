import type { ReactNode } from 'react';

import { ChipButton, ListLine, Section, Text, useFeedback } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { useSession } from '@/src/hooks/useSession';
import type { Ranch } from '@/src/ranch/core';
import { dayOf, formatDay } from '@/src/records/days';
import type { Member } from '@/src/records/ranch';
import { dotted } from '@/src/records/text';

import { StackPage } from '../shared/StackPage';
import { useRequest } from '../shared/useRequest';
import { JoinCode } from './JoinCode';
import { ROLE_WORDS } from './words';

export function CrewScreen(): ReactNode {
  const ranch = useRanch();
  const members = [...ranch.members].sort((a, b) => a.joinedAt - b.joinedAt);
  const former = members.filter((member) => member.leftAt);
  const line = (member: Member): ReactNode => (
    <MemberLine key={member.userId} ranch={ranch} member={member} />
  );
  return (
    <StackPage hasInputs={false} title="Crew">
      {ranch.role === 'owner' && <JoinCode ranchId={ranch.id} ranchName={ranch.settings.name} />}
      <Section title="On the crew">{members.filter((member) => !member.leftAt).map(line)}</Section>
      <Text variant="detail" tone="muted">
        A hand records the day’s work and can change their own entries. Sales, purchases and expenses are the
        owner’s alone.
      </Text>
      {former.length > 0 && <Section title="Past crew">{former.map(line)}</Section>}
    </StackPage>
  );
}

function MemberLine({ ranch, member }: { ranch: Ranch; member: Member }): ReactNode {
  const { userId, role, displayName, joinedAt, leftAt } = member;
  const { backend } = useSession();
  const { ask, toast } = useFeedback();
  const { busy, run } = useRequest();
  const isRemovable = ranch.role === 'owner' && role === 'hand' && !leftAt;
  const since = `${leftAt ? 'Left' : 'Joined'} ${formatDay(dayOf(leftAt ?? joinedAt), ranch.today)}`;

  async function remove(): Promise<void> {
    const isSure = await ask({
      title: `Remove ${displayName}?`,
      message:
        'They lose access at once, so let their phone sync first. Their records stay under their name, and the join code changes.',
      confirm: 'Remove',
      danger: true,
    });
    if (!isSure) return;
    await backend.call('removeMember', { userId });
    toast({ message: `${displayName} removed` });
  }

  return (
    <ListLine
      icon={role === 'owner' ? 'account-star-outline' : 'account-outline'}
      title={userId === ranch.userId ? `${displayName} (you)` : displayName}
      detail={dotted(ROLE_WORDS[role], since)}
      action={
        isRemovable && (
          <ChipButton
            label="Remove"
            spoken={`Remove ${displayName}`}
            disabled={busy}
            onPress={() => run(remove)}
          />
        )
      }
    />
  );
}
