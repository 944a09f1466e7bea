import Svg, {Path, Rect} from 'react-native-svg';
import {LIGHT_COLORS} from '../../../theme';

/** The Dewmark mark. Its colours are the same in both colour schemes. */
export function BrandMark({size = 36}: {size?: number}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 36 36">
      <Rect width={36} height={36} rx={9} fill={LIGHT_COLORS.brand} />
      <Path
        d="M18 6c4.6 5.6 8.5 10 8.5 15a8.5 8.5 0 0 1-17 0c0-5 3.9-9.4 8.5-15z"
        fill={LIGHT_COLORS.onSolid}
      />
      <Path
        d="m14 21.2 3 3 5.2-6"
        fill="none"
        stroke={LIGHT_COLORS.brand}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
