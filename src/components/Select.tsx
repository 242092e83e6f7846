import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import { useRef, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { foldCaseAndAccents } from '../domain/text';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { defineStyles, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Option } from './OptionButtons';
import { SearchBox } from './SearchBox';
import { FieldTrigger, type SelectTriggerProps } from './SelectTrigger';
import { SheetContext } from './SheetContext';
import { Touchable } from './Touchable';
import { isVoiceOverRunning, showOptionActionSheet } from './voiceOverOptions';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;
const MAX_LIST_WIDTH = 420;

export interface SelectOption<Value> extends Option<Value> {
  leading?: ReactNode;
}

interface SelectProps<Value> extends Omit<SelectTriggerProps, 'onPress'> {
  options: SelectOption<Value>[];
  value: Value;
  trigger?: ComponentType<SelectTriggerProps>;
  onChange(value: Value): void;
}

/** A dropdown. The library's own trigger and rows have no accessibility role, so ours replace them. */
export function Select<Value>({
  options,
  value,
  trigger: Trigger = FieldTrigger,
  onChange,
  ...triggerProps
}: SelectProps<Value>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const dropdownRef = useRef<IDropdownRef>(null);
  const [searchText, setSearchText] = useState('');

  const hasSearch = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const searchTerm = foldCaseAndAccents(searchText.trim());
  // The library writes to its items, so it gets copies.
  const matchingOptions = options
    .filter(({ label }) => foldCaseAndAccents(label).includes(searchTerm))
    .map((option) => ({ ...option }));
  const width = Math.min(windowSize.width - 2 * SPACING.gutter, MAX_LIST_WIDTH);
  const maxHeight = windowSize.height * 0.8;

  async function openOptions(): Promise<void> {
    Keyboard.dismiss();
    if (await isVoiceOverRunning()) {
      showOptionActionSheet(triggerProps.label, options, onChange);
    } else {
      dropdownRef.current?.open();
    }
  }

  function renderHeader(): ReactElement {
    return (
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {triggerProps.label}
        </AppText>
        {hasSearch && (
          <SheetContext value={null}>
            <SearchBox label="Search" value={searchText} onChange={setSearchText} />
          </SheetContext>
        )}
        {matchingOptions.length === 0 && (
          <AppText tone="secondary">Nothing matches this search.</AppText>
        )}
      </View>
    );
  }

  function renderOption(option: SelectOption<Value>): ReactElement {
    const isSelected = option.value === value;
    function handlePress(): void {
      dropdownRef.current?.close();
      onChange(option.value);
    }
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        style={[styles.option, isSelected && styles.selected]}
        onPress={handlePress}
      >
        {option.leading}
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          tone={isSelected ? 'orange' : 'primary'}
          style={styles.optionLabel}
        >
          {option.label}
        </AppText>
        {isSelected && <Icon icon={TickCircle} tone="orange" size={20} isBold />}
      </Touchable>
    );
  }

  return (
    <Dropdown
      ref={dropdownRef}
      mode="modal"
      data={matchingOptions}
      labelField="label"
      valueField="value"
      search
      inverted={false}
      autoScroll={false}
      flatListProps={{ keyboardDismissMode: 'on-drag' }}
      activeColor="transparent"
      backgroundColor={colors.scrim}
      style={styles.anchor}
      placeholderStyle={styles.hidden}
      selectedTextStyle={styles.hidden}
      containerStyle={[styles.list, { width, maxHeight }, hasSearch && { height: maxHeight }]}
      renderLeftIcon={() => (
        <Trigger
          valueText={options.find((option) => option.value === value)?.label}
          {...triggerProps}
          onPress={openOptions}
        />
      )}
      renderRightIcon={() => null}
      renderInputSearch={renderHeader}
      renderItem={renderOption}
      onChange={(option) => onChange(option.value)}
      onBlur={() => setSearchText('')}
    />
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  anchor: { flexShrink: 1 },
  hidden: { display: 'none' },
  // On a tablet the library ignores `mode` and would squeeze the list below its trigger.
  list: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    transform: [{ translateX: '-50%' }, { translateY: '-50%' }],
    padding: SPACING.small,
    borderWidth: 0,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  header: { gap: SPACING.gap, padding: SPACING.gap },
  option: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
  },
  selected: { backgroundColor: tones.orange.fill },
  optionLabel: { flex: 1 },
}));
