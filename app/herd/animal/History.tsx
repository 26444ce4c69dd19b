import { useState, type ReactNode } from 'react';

import { PagedList } from '@/app/shared/PagedList';
import { HistoryEntry, OptionSheet, Section } from '@/components';
import { formatAuthor, type Ranch } from '@/src/ranch/core';
import { lacksWithdrawal } from '@/src/ranch/health/withdrawal';
import {
  dateAccuracy,
  describeEntry,
  notesOf,
  timelineOf,
  TOPIC_WORDS,
  topicOf,
  type Entry,
  type Topic,
} from '@/src/ranch/herd/timeline';
import { formatDay, formatNearDay, yearOf } from '@/src/records/days';
import { dotted } from '@/src/records/text';

import { EntrySheet } from './EntrySheet';
import { formatExcerpt } from './formatExcerpt';
import type { SectionProps } from './section';
import { useEntryPage } from './useEntryPage';

const INITIAL_COUNT = 8;

/** One timeline of everything, newest first. */
export function History({ ranch, animal }: SectionProps): ReactNode {
  const openPage = useEntryPage(ranch, animal);
  const [topic, setTopic] = useState<Topic | ''>('');
  const [isFiltering, setFiltering] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const timeline = timelineOf(ranch, animal);
  const entries = topic ? timeline.filter((entry) => topicOf(entry) === topic) : timeline;
  const present = new Set(timeline.map(topicOf));
  const topics = (Object.keys(TOPIC_WORDS) as Topic[]).filter((each) => present.has(each));
  const opened = timeline.find(({ record }) => record.id === openId);
  const filter = {
    label: topic ? TOPIC_WORDS[topic] : 'Filter',
    icon: 'filter-variant' as const,
    onPress: () => setFiltering(true),
  };

  function formatEntryDate(entry: Entry): string {
    const accuracy = dateAccuracy(animal, entry);
    if (accuracy === 'year') return `${yearOf(entry.date)}`;
    return accuracy ? `About ${formatDay(entry.date, ranch.today)}` : formatNearDay(entry.date, ranch.today);
  }

  return (
    <Section title="History" action={topic || topics.length > 1 ? filter : undefined}>
      <PagedList
        items={entries}
        initialCount={INITIAL_COUNT}
        emptyMessage="Nothing logged yet. Start with an event or a weight."
        renderItem={(entry, isLast) => (
          <HistoryEntry
            key={entry.record.id}
            {...describeLine(ranch, entry)}
            when={formatEntryDate(entry)}
            last={isLast}
            onPress={() => openPage(entry) || setOpenId(entry.record.id)}
          />
        )}
      />
      <OptionSheet<Topic | ''>
        visible={isFiltering}
        title="Show in history"
        options={[
          { value: '', label: 'Everything' },
          ...topics.map((value) => ({ value, label: TOPIC_WORDS[value] })),
        ]}
        value={topic}
        onChange={setTopic}
        onClose={() => setFiltering(false)}
      />
      {opened && (
        <EntrySheet
          ranch={ranch}
          animal={animal}
          entry={opened}
          when={formatEntryDate(opened)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Section>
  );
}

function describeLine(ranch: Ranch, entry: Entry): { title: string; detail: string; alert: boolean } {
  const { title, detail } = describeEntry(ranch, entry);
  return {
    title,
    detail: dotted(detail, formatExcerpt(notesOf(entry) ?? ''), formatAuthor(ranch, entry.record)),
    alert: entry.source === 'event' && lacksWithdrawal(entry.record),
  };
}
