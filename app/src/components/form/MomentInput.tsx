import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { formatClock, formatDate } from '../../i18n/format';
import { Button, IconButton } from '../Button';
import { Icon } from '../Icon';
import { Inline } from '../layout';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import type { MomentInputProps } from './MomentInput.types';
import { useBoxStyle } from './useBoxStyle';

const MODES = {
  date: {
    icon: 'calendar',
    pattern: 'yyyy-MM-dd',
    toDate: (date: string) => parseISO(date),
    show: (date: string) => formatDate(date, 'withYear'),
  },
  // On a day with no clock change, so that every time exists.
  time: {
    icon: 'clock-outline',
    pattern: 'HH:mm',
    toDate: (time: string) => parseISO(`2000-01-01T${time}`),
    show: formatClock,
  },
} as const;

/** The platform's own date or time picker. */
export const MomentInput = ({
  mode,
  value,
  onChange,
  optional,
  earliest,
  latest,
  ...frame
}: MomentInputProps): ReactElement => {
  const [draft, setDraft] = useState<Date>();
  const { color, fontFamily, fontSize, ...box } = useBoxStyle(frame.error);
  const { icon, pattern, toDate, show } = MODES[mode];
  const shown = value ? show(value) : t('common.choose');
  const limits = {
    minimumDate: earliest ? toDate(earliest) : undefined,
    maximumDate: latest ? toDate(latest) : undefined,
  };

  const pick = (picked: Date): void => {
    setDraft(undefined);
    onChange(format(picked, pattern));
  };
  const open = (): void => {
    const start = toDate(value || format(new Date(), pattern));
    Keyboard.dismiss();
    if (Platform.OS === 'ios') setDraft(start);
    else DateTimePickerAndroid.open({ mode, value: start, ...limits, onValueChange: (_, picked) => pick(picked) });
  };

  return (
    <FieldFrame {...frame}>
      <Inline>
        <Touchable aria-label={frame.label} aria-valuetext={shown} onPress={open} style={[box, styles.box]}>
          <Text color={value ? 'text' : 'hint'}>{shown}</Text>
          <Icon name={icon} color="secondary" />
        </Touchable>
        {optional && !!value && (
          <IconButton icon="close" label={t('common.clear')} onPress={() => onChange(undefined)} />
        )}
      </Inline>
      {draft && (
        <Sheet visible title={frame.label} onClose={() => setDraft(undefined)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="dark"
            value={draft}
            {...limits}
            onValueChange={(_, picked) => setDraft(picked)}
          />
          <Button label={t('common.done')} onPress={() => pick(draft)} />
        </Sheet>
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  box: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
