import { addDays, datesBetween, mondayOf, type LocalDate } from '@hct/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, type ColorName } from '../constants/theme';
import { useLook } from '../hooks/useLook';
import { t } from '../i18n';
import { formatDate } from '../i18n/format';
import { IconButton } from './Button';
import { Inline } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The dots under a date, and the same in words for screen readers. */
export type DayMarks = { dots: ColorName[]; label: string };

type Props = {
  today: LocalDate;
  selected?: LocalDate;
  /** Without this the bar only shows this week. With it, days can be tapped and chevrons turn the week. */
  onSelect?: (date: LocalDate) => void;
  marksOf?: (date: LocalDate) => DayMarks | undefined;
  earliest?: LocalDate;
  latest?: LocalDate;
};

const MOST_DOTS = 4;

export const WeekBar = ({
  today,
  selected = today,
  onSelect,
  marksOf,
  earliest = '0000',
  latest = '9999',
}: Props): ReactElement => {
  const { scale, isCramped } = useLook();
  const monday = mondayOf(selected);
  const sunday = addDays(monday, 6);
  const clamp = (date: LocalDate): LocalDate => [earliest, date, latest].sort()[1] ?? date;

  const renderDay = (date: LocalDate): ReactElement => {
    const marks = marksOf?.(date);
    const label = [date === today && t('common.today'), formatDate(date, 'long'), marks?.label]
      .filter(Boolean)
      .join(', ');
    const style = [styles.day, isCramped && scale > 1.5 && styles.wrapped, date === today && styles.today];
    const face = (
      <>
        <Text variant="secondary" color={date === today ? 'accent' : 'secondary'}>
          {formatDate(date, scale > 1.15 ? 'weekdayLetter' : 'weekday')}
        </Text>
        <Text bold>{formatDate(date, 'day')}</Text>
        {marksOf && (
          <View style={styles.dots}>
            {marks?.dots.slice(0, MOST_DOTS).map((color, index) => (
              <View key={index} style={[styles.dot, { backgroundColor: colors[color] }]} />
            ))}
          </View>
        )}
      </>
    );
    if (!onSelect)
      return (
        <View key={date} accessible role="img" aria-label={label} style={style}>
          {face}
        </View>
      );
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={label}
        aria-checked={date === selected}
        disabled={clamp(date) !== date}
        onPress={() => onSelect(date)}
        style={[style, date === selected && styles.selected]}
      >
        {face}
      </Touchable>
    );
  };

  return (
    <View style={styles.bar}>
      {onSelect && (
        <Inline spread>
          <IconButton
            icon="chevron-left"
            label={t('common.previousWeek')}
            disabled={monday <= earliest}
            onPress={() => onSelect(clamp(addDays(selected, -7)))}
          />
          <Text bold center>
            {t('common.dateRange', { from: formatDate(monday, 'short'), to: formatDate(sunday, 'short') })}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('common.nextWeek')}
            disabled={sunday >= latest}
            onPress={() => onSelect(clamp(addDays(selected, 7)))}
          />
        </Inline>
      )}
      <View role={onSelect && 'radiogroup'} style={styles.days}>
        {datesBetween(monday, sunday).map(renderDay)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    padding: space.xs,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  days: { flexDirection: 'row', flexWrap: 'wrap' },
  day: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 0,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  wrapped: { flexGrow: 0, flexBasis: '25%' },
  today: { backgroundColor: colors.accentWash },
  selected: { borderColor: colors.accent },
  dots: { flexDirection: 'row', gap: 2, height: 6, marginTop: 2 },
  dot: { width: 6, height: 6, borderRadius: radii.round },
});
