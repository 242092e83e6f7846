import ArrowDown2 from 'iconsax-react-nativejs/dist/cjs/ArrowDown2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { useButtonColors } from './Button';
import { useControlStyles } from './FormField';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

export interface SelectTriggerProps {
  /** What is chosen, such as "Site". */
  label: string;
  /** The current choice. Without one, the trigger shows `placeholder`. */
  valueText?: string;
  placeholder?: string;
  icon?: IconComponent;
  isHighlighted?: boolean;
  isInvalid?: boolean;
  onPress(): void;
}

function getAccessibleName({ label, valueText }: SelectTriggerProps): string {
  return valueText ? `${label}: ${valueText}` : label;
}

/** Looks like an input, for forms. */
export function FieldTrigger(props: SelectTriggerProps): ReactNode {
  const { valueText, placeholder = 'Choose', icon, isInvalid, onPress } = props;
  const controlStyles = useControlStyles();
  return (
    <Touchable
      aria-label={getAccessibleName(props)}
      style={[controlStyles.control, styles.field, isInvalid && controlStyles.invalid]}
      onPress={onPress}
    >
      {icon && <Icon icon={icon} tone="secondary" size={20} />}
      <AppText tone={valueText ? 'primary' : 'secondary'} style={styles.field}>
        {valueText ?? placeholder}
      </AppText>
      <Icon icon={ArrowDown2} tone="secondary" size={18} />
    </Touchable>
  );
}

/** A pill, for filters and headers. */
export function ChipTrigger(props: SelectTriggerProps): ReactNode {
  const { label, valueText, placeholder = label, icon, isHighlighted, onPress } = props;
  const { fill, text } = useButtonColors(isHighlighted ? 'neutral' : 'surface');
  return (
    <Touchable
      aria-label={getAccessibleName(props)}
      style={[styles.chip, { backgroundColor: fill }]}
      onPress={onPress}
    >
      {icon && <Icon icon={icon} color={text} size={18} />}
      <AppText variant="label" color={text} numberOfLines={1}>
        {valueText ?? placeholder}
      </AppText>
      <Icon icon={ArrowDown2} color={text} size={14} />
    </Touchable>
  );
}

/** A header's subtitle. Its touch target overlaps the title above it. */
export function SubtitleTrigger(props: SelectTriggerProps): ReactNode {
  return (
    <Touchable
      aria-label={getAccessibleName(props)}
      style={styles.subtitle}
      onPress={props.onPress}
    >
      <AppText variant="detail" tone="secondary" numberOfLines={1}>
        {props.valueText ?? props.placeholder}
      </AppText>
      <Icon icon={ArrowDown2} tone="secondary" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
  chip: {
    minHeight: SIZE.touchTarget,
    maxWidth: 240,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  subtitle: {
    minHeight: SIZE.touchTarget,
    marginVertical: -14,
    paddingVertical: 14,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
