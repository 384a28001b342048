import {memo, type ReactElement} from 'react';
import Svg, {Ellipse, Path} from 'react-native-svg';
import {COLORS} from '../config/theme';

export const BALLOON_ASPECT_RATIO = 100 / 150;

const BODY_PATH =
  'M50 3C77 3 95 23 95 50C95 79 71 104 54 108L58 117H42L46 108C29 104 5 79 5 50C5 23 23 3 50 3Z';
const SHADE_PATH =
  'M84 18C91 26 95 37 95 50C95 79 71 104 54 108H46C37 106 26 98 18 86C48 104 96 70 84 18Z';
const STRING_PATH = 'M50 116C43 126 58 134 49 148';

interface BalloonProps {
  color: string;
  height: number;
}

function BalloonView({color, height}: BalloonProps): ReactElement {
  return (
    <Svg
      width={height * BALLOON_ASPECT_RATIO}
      height={height}
      viewBox="0 0 100 150">
      <Path
        d={STRING_PATH}
        fill="none"
        stroke={COLORS.textSecondary}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
      <Path
        d={BODY_PATH}
        fill={color}
        stroke={COLORS.text}
        strokeOpacity={0.18}
        strokeLinejoin="round"
      />
      <Path d={SHADE_PATH} fill={COLORS.text} fillOpacity={0.1} />
      <Ellipse
        cx={29}
        cy={31}
        rx={7}
        ry={14}
        transform="rotate(32 29 31)"
        fill={COLORS.highlight}
      />
    </Svg>
  );
}

export const Balloon = memo(BalloonView);
