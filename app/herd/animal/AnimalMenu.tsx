import { useState, type ReactNode } from 'react';

import { useNavigator } from '@/app/navigation/routes';
import { useReportSharing } from '@/app/reports/useReportSharing';
import { AnimalPicker } from '@/app/shared/AnimalPicker';
import { ActionSheet, IconAction } from '@/components';
import { canBeGrafted } from '@/src/ranch/breeding/graft';
import { mayEdit } from '@/src/ranch/core';
import { fullName } from '@/src/ranch/herd/words';
import { tradesOf } from '@/src/ranch/money/trades';
import { buildAnimalRecord } from '@/src/ranch/reports/animalRecord';

import { useHerdActions } from '../useHerdActions';
import type { SectionProps } from './section';

export function AnimalMenu({ ranch, animal }: SectionProps): ReactNode {
  const navigator = useNavigator();
  const [sheet, setSheet] = useState<'menu' | 'merge'>();
  const { note, move, status, cullMark, sell, remove } = useHerdActions(ranch, [animal], () =>
    navigator.goBack(),
  );
  const pdf = useReportSharing(ranch, 'pdf');
  const { id, record } = animal;
  const isOwner = ranch.role === 'owner';
  const isSuckling = canBeGrafted(animal, ranch.today);
  const lacksPrice =
    ranch.loaded && record.origin === 'purchased' && tradesOf(ranch, animal, 'purchase').length === 0;
  return (
    <>
      {mayEdit(ranch, record) && (
        <IconAction
          icon="pencil-outline"
          label="Edit animal"
          onPress={() => navigator.push('AnimalForm', { id })}
        />
      )}
      <IconAction icon="dots-vertical" label="More actions" onPress={() => setSheet('menu')} />
      <ActionSheet
        visible={sheet === 'menu'}
        title={fullName(animal)}
        onClose={() => setSheet(undefined)}
        actions={[
          note,
          move,
          {
            label: 'Retag',
            icon: 'tag-outline',
            onPress: () => navigator.navigate('RetagForm', { animalId: id }),
          },
          isSuckling && {
            label: 'Graft onto a foster dam',
            icon: 'link-variant',
            onPress: () => navigator.navigate('GraftForm', { calfId: id }),
          },
          status,
          cullMark,
          sell,
          isOwner &&
            lacksPrice && {
              label: 'Record purchase',
              icon: 'cash-minus',
              onPress: () => navigator.navigate('TradeForm', { kind: 'purchase', animalIds: [id] }),
            },
          isOwner && {
            label: 'Add expense',
            icon: 'receipt-text-outline',
            onPress: () => navigator.navigate('ExpenseForm', { animalId: id }),
          },
          ranch.loaded && {
            label: 'Share as PDF',
            icon: 'share-variant-outline',
            onPress: () => pdf.share(buildAnimalRecord(ranch, animal)),
          },
          isOwner && {
            label: 'Merge with a duplicate',
            icon: 'call-merge',
            onPress: () => setSheet('merge'),
          },
          remove,
        ]}
      />
      {sheet === 'merge' && (
        <AnimalPicker
          ranch={ranch}
          title="Its other record"
          only={(other) => other.id !== id}
          onPick={(ids) => navigator.navigate('Duplicate', { animalIds: [id, ...ids] })}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}
