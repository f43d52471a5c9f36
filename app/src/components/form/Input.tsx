import { useContext, type ReactElement, type Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { colors, space } from '../../constants/theme';
import { TextInputContext } from '../SheetContent';
import { FieldFrame, type FrameProps } from './FieldFrame';
import { useBoxStyle } from './useBoxStyle';

export type InputProps = FrameProps & TextInputProps & { ref?: Ref<TextInput> };

/** A labelled text box on its own, such as a search. In a form, use `TextField`. */
export const Input = ({ label, hint, error, style, ...rest }: InputProps): ReactElement => {
  const Box = useContext(TextInputContext);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Box
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.hint}
        keyboardAppearance="dark"
        {...rest}
        style={[useBoxStyle(error), rest.multiline && styles.multiline, style]}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  multiline: { minHeight: 112, paddingVertical: space.md, textAlignVertical: 'top' },
});
