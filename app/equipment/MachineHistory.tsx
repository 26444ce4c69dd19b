import { useState, type ReactNode } from 'react';

import { HistoryEntry, Section, type Action } from '@/components';
import { compareDated, formatAuthor, mayEdit, type Ranch } from '@/src/ranch/core';
import { formatMeter, getMaintenanceTitle } from '@/src/ranch/equipment/labels';
import type { Machine, Maintenance, MeterReading } from '@/src/ranch/equipment/types';
import { formatNearDay } from '@/src/records/days';
import { dotted } from '@/src/records/text';

import { useNavigator } from '../navigation/routes';
import { PagedList } from '../shared/PagedList';

const INITIAL_COUNT = 6;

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
      <PagedList
        items={entries}
        initialCount={INITIAL_COUNT}
        emptyMessage="Nothing logged yet. Start with a service or the meter."
        renderItem={(entry, isLast) => (
          <HistoryEntry
            key={entry.id}
            {...describeEntry(ranch, machine, entry)}
            when={formatNearDay(entry.date, ranch.today)}
            last={isLast}
            onPress={mayEdit(ranch, entry) ? () => openEntry(entry) : undefined}
          />
        )}
      />
    </Section>
  );
}
