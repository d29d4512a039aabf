import type { IsoDate } from '@prizetally/domain/dates';
import { formatDate } from '@prizetally/domain/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Calendar, type DateData } from 'react-native-calendars';
import { FONT_FAMILIES } from '../../theme';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useThemeColors } from '../hooks/useThemeColors';
import { useToday } from '../hooks/useToday';
import { SheetModal, type SheetModalProps } from './SheetModal';

/** At a larger scale, two digits do not fit a seventh of the narrowest screen. */
const MAX_FONT_SCALE = 1.5;
/** Keeps the month arrows in place between months with different week counts. */
const SIX_WEEK_HEIGHT = 350;

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean; disabled?: boolean };
  onPress?: (date?: DateData) => void;
}

/** Replaces the library's day, which is smaller than the minimum touch size. */
function CalendarDay({ date, state, marking, onPress }: CalendarDayProps): ReactElement {
  const isSelected = marking?.selected === true;
  const isDisabled = state === 'disabled' || marking?.disabled === true;
  return (
    <Touchable
      aria-label={date && formatDate(date.dateString)}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      alignSelf="stretch"
      alignItems="center"
      justifyContent="center"
      backgroundColor={isSelected ? 'primaryFill' : 'transparent'}
      borderRadius="m"
    >
      <Text
        variant={isDisabled ? 'bodyLarge' : 'heading'}
        color={isSelected ? 'textOnPrimary' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {date?.day}
      </Text>
    </Touchable>
  );
}

interface DatePickerModalProps extends Pick<SheetModalProps, 'title' | 'onClose'> {
  selectedDate: IsoDate;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  onSelect: (date: IsoDate) => void;
}

/** A month calendar that closes on selection. */
export function DatePickerModal({
  title,
  selectedDate,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: DatePickerModalProps): ReactElement {
  const colors = useThemeColors();
  const today = useToday();
  // The library gives today the state "today" even when it is out of range.
  const isTodayDisabled = today < (minDate ?? today) || today > (maxDate ?? today);
  const [visibleDate, setVisibleDate] = useState(selectedDate);
  const isInVisibleMonth = (date?: IsoDate): boolean =>
    date !== undefined && isSameMonth(parseISO(date), parseISO(visibleDate));
  const disabledArrows = { left: isInVisibleMonth(minDate), right: isInVisibleMonth(maxDate) };

  return (
    <SheetModal title={title} onClose={onClose}>
      <Calendar
        // The calendar reads its theme only when it mounts.
        key={colors.cardBackground}
        testID="calendar"
        initialDate={selectedDate}
        minDate={minDate}
        maxDate={maxDate}
        style={{ minHeight: SIX_WEEK_HEIGHT }}
        markedDates={{ [today]: { disabled: isTodayDisabled }, [selectedDate]: { selected: true } }}
        hideExtraDays
        dayComponent={CalendarDay}
        onDayPress={({ dateString }) => {
          onSelect(dateString);
          onClose();
        }}
        onMonthChange={({ dateString }) => setVisibleDate(dateString)}
        disableArrowLeft={disabledArrows.left}
        disableArrowRight={disabledArrows.right}
        renderArrow={(direction) => (
          <Icon
            name={`chevron-${direction}`}
            color={disabledArrows[direction] ? 'border' : 'accent'}
          />
        )}
        theme={{
          calendarBackground: colors.cardBackground,
          monthTextColor: colors.text,
          textSectionTitleColor: colors.textMuted,
          textMonthFontFamily: FONT_FAMILIES.semibold,
          textMonthFontWeight: 'normal',
          textDayHeaderFontFamily: FONT_FAMILIES.regular,
          textDayHeaderFontSize: 12,
          weekVerticalMargin: 0,
        }}
      />
    </SheetModal>
  );
}
