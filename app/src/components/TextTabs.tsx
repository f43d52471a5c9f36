import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme';
import type { Option } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = { options: readonly Option<Value>[]; value: Value; onChange: (value: Value) => void };

export const TextTabs = <Value extends string | number>({ options, value, onChange }: Props<Value>): ReactElement => (
  <View role="tablist" style={styles.tabs}>
    {options.map((option) => {
      const isOn = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={isOn}
          onPress={() => onChange(option.value)}
          style={[styles.tab, isOn && styles.on]}
        >
          <Text bold center color={isOn ? 'text' : 'hint'}>
            {option.label}
          </Text>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
    borderColor: colors.divider,
  },
  on: { borderColor: colors.action },
});
