import { capitalize } from '@tender-finder/domain/text';
import {
  addMonths,
  type CalendarDate,
  formatLongDate,
  getDateParts,
  getMonthName,
  getMonthStart,
  listMonthWeeks,
  WEEKDAY_NAMES,
} from '@tender-finder/domain/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStyles, MIN_TARGET_SIZE, RADIUS } from './theme';
import { Touchable } from './touchable';

export interface DayMark {
  /** Drawn below the day's number, such as a count. Without it, a dot is drawn. */
  text?: string;
  /** Read by screen readers after the date. */
  description: string;
}

interface DayCellProps {
  date: CalendarDate;
  isToday: boolean;
  isSelected: boolean;
  mark: DayMark | undefined;
  onPress: () => void;
}

function DayCell({
  date,
  isToday,
  isSelected,
  mark,
  onPress,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const dateText = formatLongDate(date);
  return (
    <Touchable
      aria-label={mark ? `${dateText}, ${mark.description}` : dateText}
      // ARIA has no selected state for a button, and React Native has no pressed state.
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[
        styles.cell,
        Boolean(mark?.text) && styles.marked,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <Text
        variant={isToday || isSelected ? 'strong' : 'body'}
        color={isSelected ? 'onPrimary' : 'text'}
      >
        {getDateParts(date).day}
      </Text>
      {mark?.text ? (
        <Text
          variant="label"
          color={isSelected ? 'onPrimary' : 'primary'}
          numberOfLines={1}
        >
          {mark.text}
        </Text>
      ) : (
        mark && <View style={[styles.dot, isSelected && styles.selectedDot]} />
      )}
    </Touchable>
  );
}

interface MonthGridProps {
  /** Any day of the month shown. */
  month: CalendarDate;
  /** Receives the first day of the month to show. */
  onMonthChange: (month: CalendarDate) => void;
  today: CalendarDate;
  selectedDate?: CalendarDate | null;
  onSelectDate: (date: CalendarDate) => void;
  getMark?: (date: CalendarDate) => DayMark | undefined;
}

export function MonthGrid({
  month,
  onMonthChange,
  today,
  selectedDate,
  onSelectDate,
  getMark,
}: MonthGridProps): ReactElement {
  const styles = useStyles();
  const monthStart = getMonthStart(month);
  return (
    <Column gap={2}>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label="Mês anterior"
          onPress={() => onMonthChange(addMonths(monthStart, -1))}
        />
        <Text variant="strong" aria-live="polite">
          {`${capitalize(getMonthName(month))} de ${getDateParts(month).year}`}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Próximo mês"
          onPress={() => onMonthChange(addMonths(monthStart, 1))}
        />
      </Row>
      <Row gap={2} aria-hidden>
        {WEEKDAY_NAMES.map((name) => (
          <Text
            key={name}
            variant="caption"
            color="muted"
            align="center"
            style={styles.weekday}
          >
            {name.slice(0, 3)}
          </Text>
        ))}
      </Row>
      {listMonthWeeks(month).map((week, weekIndex) => (
        <Row key={weekIndex} gap={2} align="stretch">
          {week.map((date, weekday) =>
            date ? (
              <DayCell
                key={date}
                date={date}
                isToday={date === today}
                isSelected={date === selectedDate}
                mark={getMark?.(date)}
                onPress={() => onSelectDate(date)}
              />
            ) : (
              <View key={weekday} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  weekday: { flex: 1, paddingBottom: 4 },
  cell: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  marked: { backgroundColor: colors.primarySoft },
  today: { borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: 5,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.primary,
  },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
