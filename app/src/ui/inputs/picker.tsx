import { matcherFor } from '@icm/domain/text/search';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { EmptyState } from '../empty-state';
import { Icon } from '../icon';
import { LongList } from '../long-list';
import { useIsWide } from '../room';
import { Row } from '../row';
import { Segmented, type Option } from '../segmented';
import { DialogBox } from './dialog-box';
import { Labelled, type InputProps } from './labelled';
import { SearchBox } from './text-box';

const mostWithoutSearch = 8;

interface ListProps<Value> {
  options: readonly Option<Value>[];
  isChosen?: (value: Value) => boolean;
  onPick: (value: Value) => unknown;
}

/** Options to search and pick from, for a `Dialog` with `scroll={false}`. */
export function OptionList<Value>({ options, isChosen, onPick }: ListProps<Value>) {
  const [search, setSearch] = useState('');
  const hasKeyboard = useIsWide();
  const matches = matcherFor(search);
  const shown = options.filter(({ label, hint = '' }) => matches(`${label} ${hint}`.toLowerCase()));
  return (
    <>
      {options.length > mostWithoutSearch && (
        <SearchBox
          label="Search"
          value={search}
          onChange={setSearch}
          autoFocus={hasKeyboard}
          onSubmitEditing={() => shown[0] && onPick(shown[0].value)}
        />
      )}
      <LongList
        data={shown}
        keyExtractor={({ value }) => String(value)}
        ListEmptyComponent={
          <EmptyState title={search ? 'Nothing matches.' : 'There is nothing to choose yet.'} />
        }
        renderItem={({ item }) => (
          <Row
            title={item.label}
            subtitle={item.hint}
            trailing={Boolean(isChosen?.(item.value)) && <Icon shape={Check} color="action" />}
            onPress={() => onPick(item.value)}
          />
        )}
      />
    </>
  );
}

export interface PickerProps<Value> extends InputProps<Value | null> {
  options: readonly Option<Value>[];
  /** Offers no choice as a choice, under this name. */
  noneLabel?: string;
}

export function Picker<Value>({
  options,
  noneLabel,
  value = null,
  onChange,
  ...labels
}: PickerProps<Value>) {
  const all: readonly Option<Value | null>[] = noneLabel
    ? [{ value: null, label: noneLabel }, ...options]
    : options;
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <DialogBox {...labels} chosen={chosen} placeholder={noneLabel ?? 'Choose'} icon={ChevronDown}>
      {(close) => (
        <OptionList
          options={all}
          isChosen={(candidate) => candidate === value}
          onPick={(picked) => {
            close();
            onChange(picked);
          }}
        />
      )}
    </DialogBox>
  );
}

export type ChoiceBoxProps<Value> = InputProps<Value> & { options: readonly Option<Value>[] };

/** For a handful of options, which are then all in view. */
export function ChoiceBox<Value>({ hint, error, ...props }: ChoiceBoxProps<Value>) {
  return (
    <Labelled label={props.label} hint={hint} error={error}>
      <Segmented {...props} />
    </Labelled>
  );
}
