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

interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A single choice in a sheet, which closes once an option is chosen. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { title: string; onClose: () => void }): ReactElement {
  const selectOption = (option: Option<Value>): void => {
    onClose();
    onChange(option.value);
  };
  return (
    <Sheet title={title} onClose={onClose}>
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
  );
}

interface SelectFieldProps<Value> extends FieldProps, ChoiceProps<Value> {
  placeholder?: string;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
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
