import type { IconName } from '../Icon';
import { Row } from '../Stack';
import { Chip } from './Chip';

export interface ChoiceProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; title: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among chips that wrap onto several lines. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          title={option.title}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
