import type { IconName } from './Icon';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}
