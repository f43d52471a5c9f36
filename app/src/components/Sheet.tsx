import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii } from '../constants/theme';
import { SheetContent, TextInputContext, type SheetProps } from './SheetContent';

export { BottomSheetModalProvider as SheetHost } from '@gorhom/bottom-sheet';

// Only `visible` closes a sheet, so that its owner can ask first, or refuse.
const OpenSheet = ({ title, onClose, children }: Omit<SheetProps, 'visible'>): ReactElement => {
  const sheet = useRef<BottomSheetModal>(null);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    const modal = sheet.current;
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  const renderBackdrop = (props: BottomSheetBackdropProps): ReactElement => (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
      pressBehavior={0}
      onPress={onClose}
    />
  );

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      stackBehavior="push"
      enablePanDownToClose={false}
      keyboardBlurBehavior="restore"
      topInset={top}
      handleComponent={null}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.sheet}
    >
      <BottomSheetScrollView aria-modal keyboardShouldPersistTaps="handled" onAccessibilityEscape={onClose}>
        <TextInputContext value={BottomSheetTextInput}>
          <SheetContent title={title} onClose={onClose}>
            {children}
          </SheetContent>
        </TextInputContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

export const Sheet = ({ visible, ...rest }: SheetProps): ReactElement | null =>
  visible ? <OpenSheet {...rest} /> : null;

const styles = StyleSheet.create({
  sheet: { borderRadius: radii.sheet, backgroundColor: colors.sheet },
});
