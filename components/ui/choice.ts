import type { IconName } from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface SingleChoiceProps<Value, Option = Choice<Value>> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option[];
  value: Value | null;
  onChange: (value: Value) => void;
}
