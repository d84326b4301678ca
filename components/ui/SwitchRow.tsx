import { getRowHint, RowContent, rowStyles, type RowContentProps } from './RowContent';
import { RowFrame } from './RowFrame';
import { Switch } from './Switch';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...content }: SwitchRowProps) {
  return (
    <RowFrame>
      <Switch
        label={content.title}
        value={value}
        onValueChange={onValueChange}
        isDisabled={content.disabledReason !== undefined}
        accessibilityHint={getRowHint(content)}
        style={rowStyles.row}
      >
        <RowContent {...content} />
      </Switch>
    </RowFrame>
  );
}
