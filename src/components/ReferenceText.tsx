import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { FONTS } from '../theme/tokens';

const EMPHASIZED_DIGIT_COUNT = 6;

/** Nested text. People tell long numbers apart by their last digits, so those are bold. */
export function ReferenceText({ reference }: { reference: string }): ReactNode {
  if (!/^\d{12,}$/.test(reference)) {
    return reference;
  }
  return (
    <Text style={styles.digits}>
      {reference.slice(0, -EMPHASIZED_DIGIT_COUNT)}
      <Text style={styles.lastDigits}>{reference.slice(-EMPHASIZED_DIGIT_COUNT)}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: FONTS.regular, fontVariant: ['tabular-nums'] },
  lastDigits: { fontFamily: FONTS.bold },
});
