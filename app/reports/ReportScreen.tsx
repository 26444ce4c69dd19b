import { useMemo, useState, type ReactNode } from 'react';

import { ActionButton, ChipBar, EmptyState, FontScaleLimit, Inline, MenuChip } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import type { Ranch } from '@/src/ranch/core';
import { allGroups } from '@/src/ranch/herd/groups';
import { SPECIES_WORDS } from '@/src/ranch/herd/words';
import { buildReport, REPORTS, reportsFor, speciesAmong } from '@/src/ranch/reports/catalog';
import type { Species } from '@/src/records/schemas/herd';

import type { Routes, ScreenProps } from '../navigation/routes';
import { RangeChip, useRange } from '../shared/RangeChip';
import { StackPage } from '../shared/StackPage';
import { REPORT_ICONS } from './icons';
import { ReportsScreen } from './ReportsScreen';
import { ReportTable } from './ReportTable';
import { useReportSharing } from './useReportSharing';

export function ReportScreen({ route: { params } }: ScreenProps<'Report'>): ReactNode {
  const ranch = useRanch();
  return reportsFor(ranch.role).includes(params.name) ? (
    <Preview ranch={ranch} {...params} />
  ) : (
    <ReportsScreen />
  );
}

function Preview({
  ranch,
  name,
  groupId: firstGroupId = '',
}: Routes['Report'] & { ranch: Ranch }): ReactNode {
  const dates = useRange(ranch.today, firstGroupId ? 'All time' : undefined);
  const [groupId, setGroupId] = useState(firstGroupId);
  const [species, setSpecies] = useState<Species | ''>('');
  const csv = useReportSharing(ranch, 'csv');
  const pdf = useReportSharing(ranch, 'pdf');
  const { from, to } = dates.range;
  const report = useMemo(
    () =>
      buildReport(ranch, name, {
        range: { from, to },
        groupId: groupId || undefined,
        species: species || undefined,
      }),
    [ranch, name, from, to, groupId, species],
  );
  const { isRanchWide, needs } = REPORTS[name];
  const groups = isRanchWide ? [] : allGroups(ranch).map(({ id, name: label }) => ({ value: id, label }));
  const kept = isRanchWide ? [] : speciesAmong(ranch.animals());
  const hasRows = report.rows.length > 0;

  return (
    <StackPage
      title={report.title}
      scroll={false}
      footer={
        hasRows && (
          <Inline>
            <ActionButton
              icon="share-variant-outline"
              label="CSV"
              busy={csv.busy}
              onPress={() => csv.share(report)}
            />
            <ActionButton
              look="outline"
              icon="file-document-outline"
              label="PDF"
              busy={pdf.busy}
              onPress={() => pdf.share(report)}
            />
          </Inline>
        )
      }
    >
      <FontScaleLimit>
        <ChipBar>
          <RangeChip {...dates} />
          {groups.length > 0 && (
            <MenuChip
              label="Group"
              options={[{ value: '', label: 'All groups' }, ...groups]}
              value={groupId}
              onChange={setGroupId}
            />
          )}
          {kept.length > 1 && (
            <MenuChip
              label="Species"
              options={[
                { value: '', label: 'All species' },
                ...kept.map((value) => ({ value, label: SPECIES_WORDS[value].species })),
              ]}
              value={species}
              onChange={setSpecies}
            />
          )}
        </ChipBar>
      </FontScaleLimit>
      {hasRows ? (
        <ReportTable key={report.subtitle} ranch={ranch} report={report} />
      ) : (
        <EmptyState
          icon={REPORT_ICONS[name]}
          title="Nothing to report"
          message={`${needs}${groupId ? ' in this group' : ''} in these dates.`}
          actions={
            dates.preset === 'All time'
              ? []
              : [{ label: 'Show all time', onPress: () => dates.onChange('All time') }]
          }
        />
      )}
    </StackPage>
  );
}
