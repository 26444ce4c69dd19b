import type { ReactNode } from 'react';

import { ActionButton, EmptyState, ListLine, Marker, RecyclingList } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import type { Ranch } from '@/src/ranch/core';
import { isExpired, productDetails } from '@/src/ranch/health/doses';
import { EVENT_KINDS } from '@/src/ranch/health/eventTypes';
import { describeProduct, productsInUse } from '@/src/ranch/health/products';
import type { Saved } from '@/src/records/documents';
import { sortedByName } from '@/src/records/text';

import { useNavigator, type ScreenProps } from '../navigation/routes';
import { StackPage } from '../shared/StackPage';

export function ProductsScreen({ navigation }: ScreenProps<'Products'>): ReactNode {
  const ranch = useRanch();
  const products = [
    ...productsInUse(ranch),
    ...sortedByName(ranch.all('products').filter(({ retired }) => retired)),
  ];
  const add = {
    label: 'New product',
    icon: 'plus',
    onPress: () => navigation.navigate('ProductForm', {}),
  } as const;
  if (products.length === 0) {
    return (
      <StackPage title="Products">
        <EmptyState
          icon="needle"
          title="No products yet"
          message="Type a vaccine's or a drug's label once. Its dose, withdrawal and cost then fill themselves in."
          actions={[add]}
        />
      </StackPage>
    );
  }
  return (
    <StackPage hasInputs={false} title="Products" scroll={false} footer={<ActionButton {...add} />}>
      <RecyclingList
        data={products}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ProductLine ranch={ranch} product={item} />}
      />
    </StackPage>
  );
}

function ProductLine({ ranch, product }: { ranch: Ranch; product: Saved<'products'> }): ReactNode {
  const navigator = useNavigator();
  const hasExpired = isExpired(productDetails(ranch, product), ranch.today);
  return (
    <ListLine
      chevron
      icon={EVENT_KINDS[product.use].icon}
      title={product.name}
      detail={describeProduct(ranch, product)}
      trailing={
        product.retired ? <Marker label="Not used" /> : hasExpired && <Marker alert label="Lot expired" />
      }
      onPress={() => navigator.navigate('ProductForm', { id: product.id })}
    />
  );
}
