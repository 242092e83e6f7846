import CloseCircle from 'iconsax-react-nativejs/dist/cjs/CloseCircle';
import SearchNormal1 from 'iconsax-react-nativejs/dist/cjs/SearchNormal1';
import type { ReactNode } from 'react';
import { useTheme } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { TextBox, type TextBoxProps } from './TextBox';

interface SearchBoxProps extends Omit<TextBoxProps, 'onChange'> {
  value: string;
  onChange(text: string): void;
}

export function SearchBox({ label, value, onChange, ...inputProps }: SearchBoxProps): ReactNode {
  return (
    <TextBox
      {...inputProps}
      label={label}
      placeholder={label}
      icon={SearchNormal1}
      value={value}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      boxStyle={{ backgroundColor: useTheme().colors.surface }}
      trailing={
        value !== '' && (
          <IconButton
            label="Clear search"
            icon={CloseCircle}
            variant="plain"
            onPress={() => onChange('')}
          />
        )
      }
      onChangeText={onChange}
    />
  );
}
