import { useRef, useState } from 'react';
import { View } from 'react-native';

// Reanimated's own mock imports the whole library, about 300 modules for each test file.
// Here every animation ends at once, and animated styles are left out.

function returnArgument(value) {
  return value;
}

function createSharedValue(initialValue) {
  let value = initialValue;
  return {
    get: () => value,
    set(newValue) {
      value = newValue;
    },
  };
}

export default { View, createAnimatedComponent: returnArgument };

export const withRepeat = returnArgument;
export const withSpring = returnArgument;
export const withTiming = returnArgument;
export const FadeIn = { duration: () => FadeIn, delay: () => FadeIn };

export function useSharedValue(initialValue) {
  return useState(() => createSharedValue(initialValue))[0];
}

export function useAnimatedStyle() {
  return undefined;
}

export function useAnimatedRef() {
  return useRef(null);
}
