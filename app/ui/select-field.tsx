import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from './card';
import { Field, type FieldProps, useControlStyles } from './field';
import { Icon } from './icon';
import { CheckRow } from './list-row';
import type { Option } from './segmented-control';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  valueText,
  placeholder = 'Escolher',
  onPress,
  ...field
}: PickerFieldProps): ReactElement {
  const controlStyles = useControlStyles();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${valueText || placeholder}`}
        onPress={onPress}
        style={[
          controlStyles.control,
          styles.picker,
          Boolean(field.error) && controlStyles.invalid,
        ]}
      >
        <Text color={valueText ? 'text' : 'muted'}>
          {valueText || placeholder}
        </Text>
        <Icon source={ChevronDown} />
      </Touchable>
    </Field>
  );
}

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectOption = (option: Option<Value>): void => {
    setIsOpen(false);
    onChange(option.value);
  };
  return (
    <>
      <PickerField
        {...field}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={field.label} onClose={() => setIsOpen(false)}>
          <ListCard>
            {options.map((option) => (
              <CheckRow
                key={option.value}
                role="radio"
                title={option.label}
                description={option.description}
                value={option.value === value}
                onChange={() => selectOption(option)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    paddingRight: 12,
    paddingVertical: 8,
    justifyContent: 'space-between',
  },
});
