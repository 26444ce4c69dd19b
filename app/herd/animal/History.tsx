import { useState, type ReactNode } from 'react';

import { HistoryEntry, OptionSheet, Section, Text, TextLink } from '@/components';
import { memberName, type Ranch } from '@/src/ranch/core';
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

const FIRST_ENTRIES = 8;
const MORE_ENTRIES = 40;

/** One timeline of everything, newest first. */
export function History({ ranch, animal }: SectionProps): ReactNode {
  const openPage = useEntryPage(ranch, animal);
  const [topic, setTopic] = useState<Topic | ''>('');
  const [most, setMost] = useState(FIRST_ENTRIES);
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

  function when(entry: Entry): string {
    const accuracy = dateAccuracy(animal, entry);
    if (accuracy === 'year') return `${yearOf(entry.date)}`;
    return accuracy ? `About ${formatDay(entry.date, ranch.today)}` : formatNearDay(entry.date, ranch.today);
  }

  return (
    <Section title="History" action={topic || topics.length > 1 ? filter : undefined}>
      {entries.slice(0, most).map((entry, index) => (
        <HistoryEntry
          key={entry.record.id}
          {...lineOf(ranch, entry)}
          when={when(entry)}
          last={index === entries.length - 1}
          onPress={() => openPage(entry) || setOpenId(entry.record.id)}
        />
      ))}
      {entries.length === 0 && <Text tone="muted">Nothing logged yet. Start with an event or a weight.</Text>}
      {entries.length > most && (
        <TextLink
          label={`Show earlier (${entries.length - most})`}
          onPress={() => setMost(most + MORE_ENTRIES)}
        />
      )}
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
          when={when(opened)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Section>
  );
}

function lineOf(ranch: Ranch, entry: Entry): { title: string; detail: string; alert: boolean } {
  const { title, detail } = describeEntry(ranch, entry);
  return {
    title,
    detail: dotted(
      detail,
      formatExcerpt(notesOf(entry) ?? ''),
      `by ${memberName(ranch, entry.record.createdBy)}`,
      entry.record.correctedBy && 'corrected',
    ),
    alert: entry.source === 'event' && lacksWithdrawal(entry.record),
  };
}
