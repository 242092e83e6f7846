import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ElementType, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { FONTS, SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { FormField, useControlStyles, type FormFieldProps } from './FormField';
import { Icon, type IconComponent } from './Icon';
import { SheetContext } from './SheetContext';

export interface TextBoxProps extends TextInputProps {
  /** The name for screen readers. */
  label: string;
  ref?: Ref<TextInput>;
  icon?: IconComponent;
  /** An `IconButton` inside the box. */
  trailing?: ReactNode;
  isInvalid?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A text input without a visible label. */
export function TextBox({
  label,
  icon,
  trailing,
  isInvalid,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactNode {
  const { colors, isDark } = useTheme();
  const controlStyles = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);
  const Input: ElementType<TextInputProps> = use(SheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <View
      style={[
        controlStyles.control,
        Boolean(trailing) && styles.boxWithTrailing,
        boxStyle,
        isFocused && controlStyles.focused,
        isInvalid && controlStyles.invalid,
      ]}
    >
      {icon && <Icon icon={icon} tone="secondary" size={20} />}
      <Input
        {...inputProps}
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = FormFieldProps & TextBoxProps;

export function TextField({ hint, error, ...textBoxProps }: TextFieldProps): ReactNode {
  return (
    <FormField label={textBoxProps.label} hint={hint} error={error}>
      <TextBox {...textBoxProps} isInvalid={Boolean(error)} />
    </FormField>
  );
}

const styles = StyleSheet.create({
  boxWithTrailing: { paddingRight: 4 },
  // The box draws the focus border, so the input has no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.control - 2 * SIZE.controlBorder,
    paddingHorizontal: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, paddingTop: 15, paddingBottom: 15, textAlignVertical: 'top' },
});
