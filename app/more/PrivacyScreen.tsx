import type { ReactNode } from 'react';

import { Section, Text } from '@/components';
import { useDevices } from '@/src/hooks/useDevices';

import { StackPage } from '../shared/StackPage';

export function PrivacyScreen(): ReactNode {
  const { mediaStore } = useDevices();
  const topics = {
    'On this phone':
      'A copy of the ranch and recent weather history, so that everything works without signal. It stays when you sign out, and opens again only for you. Your phone’s own lock is what protects it.',
    'On the server':
      'The ranch’s records, and each crew member’s name and email, kept with Google Firebase. They are encrypted on the way there and where they are stored.',
    Photos: mediaStore
      ? 'Kept on the phone that took them, and uploaded so that the crew can see them.'
      : 'Kept only on the phone that took them. They are not uploaded, so they go if the phone does.',
    'Who can see it':
      'The crew, and no other user. Sales, purchases and expenses never reach a hand’s phone.',
    'What else leaves the phone':
      'Weather history sends dates and a rough position through our server to a weather service, without your name or the ranch’s. The map’s pictures come from Apple or Google. There are no ads or analytics, and nothing is sold.',
    'Deleting it':
      'The owner can request the ranch’s deletion: it closes at once and is erased within 30 days. A hand can delete their own account; what they recorded stays with the ranch, under their name.',
  };
  return (
    <StackPage hasInputs={false} title="What is stored where">
      {Object.entries(topics).map(([title, words]) => (
        <Section key={title} title={title}>
          <Text>{words}</Text>
        </Section>
      ))}
    </StackPage>
  );
}
