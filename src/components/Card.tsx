import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../theme/tokens';
import { defineStyles } from '../theme/useTheme';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends ViewProps {
  /** For rows that bring their own vertical padding, with dividers between them. */
  isList?: boolean;
}

export function Card({ isList, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isList && styles.list, style]} />;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactNode {
  return <Touchable {...props} style={[useStyles().card, style]} />;
}

const useStyles = defineStyles(({ colors, cardShadow }) => ({
  card: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.card,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  list: { gap: 0, paddingVertical: 2 },
}));
