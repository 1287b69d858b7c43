import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Chip } from './chip';
import { Row } from './layout';
import type { Option } from './segmented-control';

export interface ListValueProps<Value> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

/** A multiple choice. An option's `description` is its name for screen readers. */
export function ChipGroup<Value extends string | number>({
  options,
  value,
  onChange,
}: ListValueProps<Value> & {
  options: readonly Option<Value>[];
}): ReactElement {
  return (
    <Row wrap>
      {options.map((option) => {
        const isSelected = value.includes(option.value);
        return (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            accessibilityLabel={option.description}
            isSelected={isSelected}
            onPress={() =>
              onChange(
                isSelected
                  ? value.filter((other) => other !== option.value)
                  : [...value, option.value],
              )
            }
          />
        );
      })}
    </Row>
  );
}

/** The chosen values, each removed by a tap. */
export function RemovableChips({
  value,
  onChange,
  getLabel = String,
}: ListValueProps<string> & {
  getLabel?: (value: string) => string;
}): ReactElement | null {
  if (value.length === 0) return null;
  return (
    <Row wrap>
      {value.map((element) => (
        <Chip
          key={element}
          isSelected
          label={getLabel(element)}
          accessibilityLabel={`Remover ${getLabel(element)}`}
          trailingIcon={X}
          onPress={() => onChange(value.filter((other) => other !== element))}
        />
      ))}
    </Row>
  );
}
