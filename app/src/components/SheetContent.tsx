import { createContext, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../constants/theme';
import { t } from '../i18n';
import { IconButton } from './Button';
import { Column, Inline } from './layout';
import { Text } from './Text';

export type SheetProps = { visible: boolean; title: string; onClose: () => void; children: ReactNode };

/** A phone's sheet moves clear of the keyboard only for its own kind of text input. */
export const TextInputContext = createContext<ComponentType<TextInputProps>>(TextInput);

export const SheetContent = ({ title, onClose, children }: Omit<SheetProps, 'visible'>): ReactElement => (
  <Column style={[styles.content, { paddingBottom: useSafeAreaInsets().bottom + space.gutter }]}>
    <Inline spread>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </Inline>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  content: { paddingTop: space.sm, paddingHorizontal: space.gutter },
});
