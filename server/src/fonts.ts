import { createRequire } from 'node:module';

export const FONT_WEIGHTS = ['400Regular', '700Bold'];

export function getFontPath(weight: string): string {
  const specifier = `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
  return createRequire(import.meta.url).resolve(specifier);
}
