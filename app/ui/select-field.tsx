import { containsAllWords } from '@tender-finder/domain/text';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from './card';
import { Field, type FieldProps, useControlStyles } from './field';
import { Icon } from './icon';
import { CheckRow } from './list-row';
import type { Option } from './segmented-control';
import { Sheet } from './sheet';
import { Text } from './text';
import { TextField } from './text-field';
import { Touchable } from './touchable';

/** A longer list gets a filter. */
const MAX_VISIBLE_OPTIONS = 30;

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

function describeMatchCount(matchCount: number): string | undefined {
  if (matchCount === 0) return 'Nada encontrado. Tente outra palavra.';
  return matchCount > MAX_VISIBLE_OPTIONS
    ? `Só as ${MAX_VISIBLE_OPTIONS} primeiras opções aparecem. Digite para achar as outras.`
    : undefined;
}

/** A single choice in a sheet, which closes once an option is chosen. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { title: string; onClose: () => void }): ReactElement {
  const [query, setQuery] = useState('');
  const matchingOptions = options.filter(({ label, description = '' }) =>
    containsAllWords(`${label} ${description}`, query),
  );
  const selectOption = (option: Option<Value>): void => {
    onClose();
    onChange(option.value);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length > MAX_VISIBLE_OPTIONS && (
        <TextField
          label="Filtrar opções"
          isLabelHidden
          placeholder="Filtrar"
          hint={describeMatchCount(matchingOptions.length)}
          leading={<Icon source={Search} />}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <ListCard>
        {matchingOptions.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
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
