import { AccessibilityInfo, ActionSheetIOS, Platform } from 'react-native';
import type { Option } from './OptionButtons';

export async function isVoiceOverRunning(): Promise<boolean> {
  return Platform.OS === 'ios' && AccessibilityInfo.isScreenReaderEnabled();
}

/** The dropdown library's list is one accessibility element on iOS, so VoiceOver skips its rows. */
export function showOptionActionSheet<Value>(
  title: string,
  options: Option<Value>[],
  onSelect: (value: Value) => void,
): void {
  const labels = options.map(({ label }) => label);
  ActionSheetIOS.showActionSheetWithOptions(
    { title, options: [...labels, 'Cancel'], cancelButtonIndex: labels.length },
    (index) => {
      const option = options[index];
      if (option) {
        onSelect(option.value);
      }
    },
  );
}
