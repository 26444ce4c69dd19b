import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../display/Icon';
import { ListLine } from '../display/ListLine';
import { Text } from '../display/Text';
import { SearchBox } from '../inputs/SearchBox';
import { RecyclingList } from '../layout/RecyclingList';
import { Sheet } from './Sheet';

/** One of several things to choose from. */
export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

interface Props<Value extends string> {
  visible: boolean;
  title: string;
  options: readonly Option<Value>[];
  value?: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

const MOST_WITHOUT_SEARCH = 10;

/** A sheet for choosing one option, with a search box when there are many. A choice closes it. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheet
}: Props<Value>): ReactNode {
  if (!sheet.visible) return null;
  const long = options.length > MOST_WITHOUT_SEARCH;
  const line = (option: Option<Value>): ReactElement => (
    <ListLine
      title={option.label}
      detail={option.detail}
      icon={option.icon}
      single
      selected={option.value === value}
      onPress={() => {
        sheet.onClose();
        onChange(option.value);
      }}
    />
  );
  return (
    <Sheet tall={long} {...sheet}>
      {long ? (
        <SearchedOptions options={options} line={line} />
      ) : (
        <View role="radiogroup">
          {options.map((option) => (
            <Fragment key={option.value}>{line(option)}</Fragment>
          ))}
          {options.length === 0 && <Text tone="muted">Nothing to choose from yet.</Text>}
        </View>
      )}
    </Sheet>
  );
}

function SearchedOptions<Value extends string>({
  options,
  line,
}: {
  options: readonly Option<Value>[];
  line: (option: Option<Value>) => ReactElement;
}): ReactNode {
  const [query, setQuery] = useState('');
  const sought = query.trim().toLowerCase();
  const matches = options.filter(({ label, detail }) =>
    `${label} ${detail ?? ''}`.toLowerCase().includes(sought),
  );
  return (
    <>
      <SearchBox label="Search" value={query} onChange={setQuery} />
      <RecyclingList
        data={matches}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => line(item)}
        ListEmptyComponent={<Text tone="muted">Nothing matches. Try fewer letters.</Text>}
      />
    </>
  );
}
