import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '../constants/theme';
import { SheetContent, type SheetProps } from './SheetContent';

export { Fragment as SheetHost } from 'react';

/** In a browser a sheet is a modal dialog, which holds the keyboard's focus and closes on Escape. */
export const Sheet = ({ visible, ...content }: SheetProps): ReactElement | null =>
  visible ? (
    <Modal transparent aria-label={content.title} onRequestClose={content.onClose}>
      <View style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={content.onClose} />
      <ScrollView style={styles.sheet}>
        <SheetContent {...content} />
      </ScrollView>
    </Modal>
  ) : null;

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.column,
    maxHeight: '92%',
    marginTop: 'auto',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
});
