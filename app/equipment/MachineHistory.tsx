import { useState, type ReactNode } from 'react';

import { HistoryEntry, Section, Text, TextLink, type Action } from '@/components';
import { compareDated, formatAuthor, mayEdit, type Ranch } from '@/src/ranch/core';
import { formatMeter, getMaintenanceTitle } from '@/src/ranch/equipment/labels';
import type { Machine, Maintenance, MeterReading } from '@/src/ranch/equipment/types';
import { formatNearDay } from '@/src/records/days';
import { dotted } from '@/src/records/text';

import { useNavigator } from '../navigation/routes';

const INITIAL_COUNT = 6;
const PAGE_SIZE = 40;

type Entry = Maintenance | MeterReading;

function isMaintenance(entry: Entry): entry is Maintenance {
  return 'type' in entry;
}

function describeEntry(ranch: Ranch, machine: Machine, entry: Entry): { title: string; detail: string } {
  const meter = entry.meterReading !== undefined && formatMeter(ranch, machine, entry.meterReading);
  const author = formatAuthor(ranch, entry);
  if (!isMaintenance(entry)) return { title: `Meter read ${meter}`, detail: author };
  const cost = entry.cost !== undefined && ranch.measures.money.format(entry.cost);
  return { title: getMaintenanceTitle(ranch, entry), detail: dotted(meter, cost, entry.notes, author) };
}

/** Maintenance and meter readings, newest first. An entry opens its form if the user may edit it. */
export function MachineHistory({ ranch, machine }: { ranch: Ranch; machine: Machine }): ReactNode {
  const navigator = useNavigator();
  const [isFiltered, setFiltered] = useState(false);
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  const services = ranch.where('maintenance', 'equipmentId', machine.id);
  const readings = ranch.where('meterReadings', 'equipmentId', machine.id);
  const canFilter = services.length > 0 && readings.length > 0;
  const entries: Entry[] = [...services, ...(canFilter && isFiltered ? [] : readings)].sort((a, b) =>
    compareDated(b, a),
  );
  const filterAction: Action = {
    icon: 'filter-variant',
    label: isFiltered ? 'Show readings' : 'Services only',
    onPress: () => setFiltered(!isFiltered),
  };

  function openEntry(entry: Entry): void {
    const params = { id: entry.id, equipmentId: machine.id };
    if (isMaintenance(entry)) navigator.navigate('MaintenanceForm', params);
    else navigator.navigate('MeterReadingForm', params);
  }

  return (
    <Section title="History" action={canFilter ? filterAction : undefined}>
      {entries.slice(0, visibleCount).map((entry, index) => (
        <HistoryEntry
          key={entry.id}
          {...describeEntry(ranch, machine, entry)}
          when={formatNearDay(entry.date, ranch.today)}
          last={index === entries.length - 1}
          onPress={mayEdit(ranch, entry) ? () => openEntry(entry) : undefined}
        />
      ))}
      {entries.length === 0 && (
        <Text tone="muted">Nothing logged yet. Start with a service or the meter.</Text>
      )}
      {entries.length > visibleCount && (
        <TextLink
          label={`Show earlier (${entries.length - visibleCount})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
