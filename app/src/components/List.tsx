import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { Column } from './layout';

/** How much of the bottom of a screen lies under the tab bar, the add button or the home bar. */
export const BottomClearance = createContext(0);

type Props<Item> = Omit<FlashListProps<Item>, 'renderItem' | 'keyExtractor'> & {
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement | null;
  header?: ReactElement;
  empty?: ReactElement;
};

const Gap = (): ReactElement => <View style={styles.gap} />;

/** For lists that can grow long, inside `<Screen scroll={false}>`. Rows are recycled, so they should hold no state. */
export const List = <Item,>({ keyOf, renderItem, header, empty, ...rest }: Props<Item>): ReactElement => (
  <FlashList
    keyExtractor={keyOf}
    renderItem={({ item }) => renderItem(item)}
    ItemSeparatorComponent={Gap}
    ListHeaderComponent={header && <Column style={styles.header}>{header}</Column>}
    ListEmptyComponent={empty}
    keyboardShouldPersistTaps="handled"
    // By default a new first row, such as a new alert, would arrive above the visible part.
    maintainVisibleContentPosition={{ disabled: true }}
    contentContainerStyle={{ paddingBottom: useContext(BottomClearance) }}
    {...rest}
  />
);

const styles = StyleSheet.create({
  gap: { height: space.sm },
  header: { paddingBottom: space.md },
});
