import CloseCircle from 'iconsax-react-nativejs/dist/cjs/CloseCircle';
import SearchNormal1 from 'iconsax-react-nativejs/dist/cjs/SearchNormal1';
import type { ReactNode } from 'react';
import { useTheme } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactNode {
  return (
    <TextBox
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
