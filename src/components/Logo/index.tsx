import Svg, {Path, Rect} from 'react-native-svg';

import {palettes} from 'theme';

// The mark keeps its colours in both themes.
const {accent, onFill, gold} = palettes.dark;

export function Logo({size = 36}: {size?: number}) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 36 36"
      fill="none"
      strokeWidth={4}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Rect width={36} height={36} rx={9} fill={accent} />
      <Path d="M10.5 10 18 16.5 25.5 10" stroke={onFill} />
      <Path d="M10.5 19.5 18 26 25.5 19.5" stroke={gold} />
    </Svg>
  );
}
