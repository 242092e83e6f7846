import Eye from 'iconsax-react-nativejs/dist/cjs/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/cjs/EyeSlash';
import Lock from 'iconsax-react-nativejs/dist/cjs/Lock';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { findEmailError } from '../domain/text';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextBox';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Returns the inline message for an invalid text. */
  findError?(text: string): string | undefined;
}

/** A `TextField` bound to react-hook-form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  findError,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: (text) => findError?.(text) } });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function FormEmailField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactNode {
  return (
    <FormTextField
      icon={Sms}
      placeholder="name@company.com"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      findError={findEmailError}
      {...props}
    />
  );
}

export function FormPasswordField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon={Lock}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          label={isVisible ? 'Hide characters' : 'Show characters'}
          icon={isVisible ? EyeSlash : Eye}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
