import type { ReactNode } from 'react';
import { BottomSheet } from './BottomSheet';
import type { Choice } from './choice';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { OptionRow } from './OptionRow';

export interface SheetOption<Value> extends Choice<Value> {
  description?: string;
  leading?: ReactNode;
  isDestructive?: boolean;
  disabledReason?: string;
}

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  /** The selected option, or null for none. Omit it for a menu of actions. */
  value?: Value | null;
  /** Called after `onDismiss`, so that it can open another sheet. */
  onSelect: (value: Value) => void;
  onDismiss: () => void;
}

export function OptionSheet<Value extends string | number>({
  options,
  value: selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet {...sheetProps}>
      <ListGroup>
        {options.map(({ value, label, description, ...content }) => {
          const onPress = () => {
            sheetProps.onDismiss();
            onSelect(value);
          };
          const rowProps = { ...content, title: label, subtitle: description, onPress };
          return selectedValue === undefined ? (
            <ListRow key={value} {...rowProps} hasChevron={false} />
          ) : (
            <OptionRow key={value} {...rowProps} isSelected={value === selectedValue} />
          );
        })}
      </ListGroup>
    </BottomSheet>
  );
}
