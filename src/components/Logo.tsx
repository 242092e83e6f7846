import type { ReactNode } from 'react';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

/** The shapes of assets/logo.svg. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill="#F58220" />
      <G transform="rotate(-14 48 48)">
        <Path d="M38 15h20l12 14v45a7 7 0 0 1-7 7H33a7 7 0 0 1-7-7V29z" fill="#2A2320" />
        <Circle cx={48} cy={28} r={4.5} fill="#F58220" />
        <Path
          d="M34 44h4v26h-4zM41 44h2v26h-2zM46 44h5v26h-5zM54 44h2v26h-2zM59 44h3v26h-3z"
          fill="#FFF7EF"
        />
      </G>
    </Svg>
  );
}
