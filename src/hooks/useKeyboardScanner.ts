import { useState } from 'react';
import { Keyboard, type TextInputProps } from 'react-native';

/**
 * Returns the props of an input that a keyboard scanner may type into. The scanner ends each code
 * with Enter, which selects `text`, so that the next code replaces it.
 */
export function useKeyboardScanner(
  text: string,
  onEnter: (enteredText: string) => void,
): Omit<TextInputProps, 'onChange'> {
  const [isSelected, setIsSelected] = useState(false);
  return {
    submitBehavior: 'submit',
    selectTextOnFocus: true,
    selection: isSelected ? { start: 0, end: text.length } : undefined,
    onSelectionChange: () => setIsSelected(false),
    onSubmitEditing({ nativeEvent }) {
      onEnter(nativeEvent.text);
      if (Keyboard.isVisible()) {
        Keyboard.dismiss();
      } else {
        setIsSelected(true);
      }
    },
  };
}
