import type { ReactNode } from 'react';

import { Notice, Section } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { followUpsDue } from '@/src/ranch/health/due';
import { holdOn, holdWords } from '@/src/ranch/health/withdrawal';
import type { Animal } from '@/src/ranch/herd/animal';

import { useNavigator } from '../navigation/routes';
import { DueLine } from './DueLine';

interface Props {
  ranch: Ranch;
  animal: Animal;
}

export function HoldNotice({ ranch, animal }: Props): ReactNode {
  const navigator = useNavigator();
  if (animal.status === 'dead' || animal.status === 'reference') return null;
  if (!ranch.loaded) return <Notice icon="timer-sand" message="Checking for withdrawal…" />;
  const hold = holdOn(ranch, animal);
  if (!hold) return null;
  const { title, detail } = holdWords(hold, ranch.today);
  const fillIn = {
    label: 'Fill in the days',
    onPress: () => navigator.navigate('WithdrawalForm', { animalIds: [animal.id] }),
  };
  return (
    <Notice
      alert
      icon="timer-sand"
      title={title}
      message={detail}
      action={hold.unrecorded.length > 0 ? fillIn : undefined}
    />
  );
}

export function FollowUps({ ranch, animal }: Props): ReactNode {
  const items = ranch.loaded ? followUpsDue(ranch, animal) : [];
  if (items.length === 0) return null;
  return (
    <Section title="Due">
      {items.map((item) => (
        <DueLine key={item.key} ranch={ranch} item={item} title={item.name} dismissable />
      ))}
    </Section>
  );
}
