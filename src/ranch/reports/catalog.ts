import type { Role } from '@/src/records/ranch';
import { SPECIES, type Species } from '@/src/records/schemas/herd';
import { dotted } from '@/src/records/text';

import { memoOn, type Ranch } from '../core';
import type { Animal } from '../herd/animal';
import { groupName } from '../herd/groups';
import { SPECIES_WORDS } from '../herd/words';
import { buildBirthingReport } from './birthing';
import { buildCloseoutReport } from './closeout';
import { buildFinancialReport } from './financial';
import { buildInventoryReport } from './inventory';
import { formatRange } from './ranges';
import type { Report, ReportBody, ReportScope } from './report';
import { buildTradesReport } from './trades';
import { buildTreatmentsReport } from './treatments';
import { buildWeightGainReport } from './weightGain';

interface ReportKind {
  title: string;
  about: string;
  /** What would give it rows. */
  needs: string;
  /** Owner only. */
  isFinancial?: boolean;
  /** Takes no group or species filter. */
  isRanchWide?: boolean;
  build(ranch: Ranch, scope: ReportScope): ReportBody;
}

const KINDS = {
  inventory: {
    title: 'Cattle inventory',
    about: 'Head by class and group, reconciled',
    needs: 'No animals were in the herd',
    build: buildInventoryReport,
  },
  weightGain: {
    title: 'Weight gain',
    about: 'Daily gain of each animal',
    needs: 'No animal was weighed on two days',
    build: buildWeightGainReport,
  },
  birthing: {
    title: 'Birthing',
    about: 'Births, losses and weaning weights',
    needs: 'No births were recorded',
    build: buildBirthingReport,
  },
  treatments: {
    title: 'Treatment record',
    about: 'Every dose, with its lot and clear date',
    needs: 'No vaccinations or treatments were recorded',
    build: buildTreatmentsReport,
  },
  sales: {
    title: 'Sales',
    about: 'Buyers, weights and prices',
    needs: 'No sales were recorded',
    isFinancial: true,
    isRanchWide: true,
    build: (ranch, scope) => buildTradesReport(ranch, scope, 'sale'),
  },
  purchases: {
    title: 'Purchases',
    about: 'Sellers, weights and prices',
    needs: 'No purchases were recorded',
    isFinancial: true,
    isRanchWide: true,
    build: (ranch, scope) => buildTradesReport(ranch, scope, 'purchase'),
  },
  closeout: {
    title: 'Cost and margin',
    about: 'Each animal, or a group’s closeout',
    needs: 'No animal had a cost or a sale',
    isFinancial: true,
    build: buildCloseoutReport,
  },
  financial: {
    title: 'Financial summary',
    about: 'Money in and out, by source',
    needs: 'No sales or costs were recorded',
    isFinancial: true,
    isRanchWide: true,
    build: buildFinancialReport,
  },
} satisfies Record<string, ReportKind>;

export type ReportName = keyof typeof KINDS;
export const REPORTS: Record<ReportName, ReportKind> = KINDS;

export function reportsFor(role: Role): ReportName[] {
  return (Object.keys(REPORTS) as ReportName[]).filter(
    (name) => role === 'owner' || !REPORTS[name].isFinancial,
  );
}

export const speciesAmong = memoOn((animals: readonly Animal[]): Species[] => {
  const kept = new Set(animals.map(({ species }) => species));
  return SPECIES.filter((species) => kept.has(species));
});

export function reportTitle(ranch: Ranch, name: ReportName, species?: Species): string {
  const counted = species ? [species] : speciesAmong(ranch.animals());
  const isMixed = name === 'inventory' && counted.some((each) => each !== 'cattle');
  return isMixed ? 'Livestock inventory' : REPORTS[name].title;
}

export function buildReport(ranch: Ranch, name: ReportName, scope: ReportScope): Report {
  const { range, groupId, species } = scope;
  return {
    title: reportTitle(ranch, name, species),
    subtitle: dotted(
      formatRange(range),
      groupName(ranch, groupId),
      species && SPECIES_WORDS[species].species,
    ),
    ...REPORTS[name].build(ranch, scope),
  };
}
