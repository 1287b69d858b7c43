import {
  type CalendarDate,
  formatDate,
  parseDate,
  toBrasiliaDate,
} from '@tender-finder/domain/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useNow } from '../platform/use-now';
import { IconButton } from './button';
import type { FormTextFieldProps } from './form';
import { MonthGrid } from './month-grid';
import { Sheet } from './sheet';
import { TextField } from './text-field';

interface DatePickerSheetProps {
  title: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  onClose: () => void;
}

function DatePickerSheet({
  title,
  value,
  onChange,
  onClose,
}: DatePickerSheetProps): ReactElement {
  const today = toBrasiliaDate(useNow());
  const [month, setMonth] = useState(value ?? today);
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthGrid
        month={month}
        onMonthChange={setMonth}
        today={today}
        selectedDate={value}
        onSelectDate={(date) => {
          onChange(date);
          onClose();
        }}
      />
    </Sheet>
  );
}

/**
 * A date that is typed or picked from a calendar. The form holds its text:
 * pair it with `dateInputSchema`, and fill it with `formatDate`.
 */
export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = parseDate(field.value);
  const setDate = (value: CalendarDate): void =>
    field.onChange(formatDate(value));
  return (
    <>
      <TextField
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={() => {
          if (date) setDate(date);
          field.onBlur();
        }}
        error={fieldState.error?.message}
        placeholder="dd/mm/aaaa"
        // The numeric keypads have no slash. Android shows its full keyboard.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        trailing={
          <IconButton
            icon={CalendarDays}
            color="primary"
            label="Escolher no calendário"
            onPress={() => {
              Keyboard.dismiss();
              setIsPickerOpen(true);
            }}
          />
        }
        {...props}
      />
      {isPickerOpen && (
        <DatePickerSheet
          title={props.label}
          value={date}
          onChange={setDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
