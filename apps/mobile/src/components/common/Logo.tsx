import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { ACCENT_COLOR, lightColors } from '@/theme/colors';

/** The drawing of `assets/logo.svg`, which keeps its colors in both themes. */
export function Logo({ size = 72 }: { size?: number }): ReactElement {
  const { primary, onPrimary } = lightColors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={17} fill={primary} />
      <Path
        d="M36 13.5a15.5 15.5 0 0 0-9.4 27.8c1.6 1.3 2.4 2.8 2.4 4.7h14c0-1.9.8-3.4 2.4-4.7A15.5 15.5 0 0 0 36 13.5Z"
        fill={onPrimary}
      />
      <Path
        d="m29.5 29.5 4.5 4.5 8.5-9.5"
        fill="none"
        stroke={primary}
        strokeWidth={3.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={29} y={49.5} width={14} height={4} rx={2} fill={ACCENT_COLOR} />
      <Rect x={31.5} y={56} width={9} height={4} rx={2} fill={ACCENT_COLOR} />
    </Svg>
  );
}
