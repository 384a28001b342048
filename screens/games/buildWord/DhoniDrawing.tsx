import {memo, type ReactElement} from 'react';
import Svg, {G, Path} from 'react-native-svg';
import {COLORS, TONES} from '../../../config/theme';
import {DHONI_VIEW_BOX} from '../../../domain/games/buildWordLayout';
import type {Size} from '../../../domain/geometry';
import {PALETTE} from './palette';

function Rigging(): ReactElement {
  return (
    <>
      <Path
        d="M525 50L96 470M525 50L955 630"
        stroke={PALETTE.rope}
        strokeWidth={4}
      />
      <Path d="M525 18V720" stroke={PALETTE.darkWood} strokeWidth={20} />
      <Path
        d="M515 12C480 -4 455 30 405 18C440 56 480 40 515 52Z"
        fill={TONES.pink.base}
      />
    </>
  );
}

function Sail(): ReactElement {
  return (
    <>
      <Path
        d="M300 80H780C752 200 756 380 806 498Q540 462 282 498C214 370 226 190 300 80Z"
        fill={PALETTE.sail}
        stroke={TONES.sand.edge}
        strokeWidth={8}
      />
      <Path
        d="M742 80H780C752 200 756 380 806 498L758 492C708 370 708 200 742 80Z"
        fill={PALETTE.sailShade}
      />
      <Path
        d="M300 80H330C268 190 256 370 318 493L282 498C214 370 226 190 300 80Z"
        fill={TONES.sand.base}
      />
      <Path
        d="M269 471Q535 436 796 472L806 498Q540 462 282 498Z"
        fill={TONES.pink.base}
      />
      <Path d="M300 80H780L774 108Q530 84 283 108Z" fill={TONES.teal.base} />
      <Path
        d="M276 84Q540 56 804 84"
        stroke={PALETTE.darkWood}
        strokeWidth={20}
      />
    </>
  );
}

function Hull(): ReactElement {
  return (
    <>
      <Path
        d="M940 650L972 628L988 846L945 858L900 848Z"
        fill={PALETTE.darkWood}
      />
      <Path
        d="M964 640L960 596L912 584"
        stroke={PALETTE.darkWood}
        strokeWidth={14}
      />
      <Path
        d="M58 622C100 690 150 716 230 716H830Q905 714 958 668C950 760 920 820 878 862H190C110 810 66 730 58 622Z"
        fill={PALETTE.wood}
      />
      <Path
        d="M112 784Q170 822 260 822H820Q880 820 926 796Q906 834 878 862H190Q144 832 112 784Z"
        fill={PALETTE.woodShade}
      />
      <Path
        d="M72 676C116 730 160 744 230 744H830Q896 742 938 716"
        stroke={TONES.yellow.base}
        strokeWidth={26}
      />
      <Path
        d="M80 712C124 756 166 766 230 766H830Q894 764 936 742"
        stroke={TONES.teal.edge}
        strokeWidth={16}
      />
      <Path
        d="M62 628C100 690 150 718 230 718H830Q905 716 956 670"
        stroke={PALETTE.lightWood}
        strokeWidth={20}
      />
      <Path
        d="M176 862C60 800 6 660 14 540C18 470 46 420 92 412C128 408 144 446 120 468C106 480 88 478 78 502C48 590 84 760 206 862Z"
        fill={PALETTE.darkWood}
      />
      <Path
        d="M88 432C48 450 34 520 38 596"
        stroke={PALETTE.wood}
        strokeWidth={10}
      />
    </>
  );
}

function Wake(): ReactElement {
  return (
    <>
      <Path
        d="M96 856q44-26 88 0t88 0t88 0t88 0t88 0t88 0t88 0t88 0t88 0t98-6Q960 898 540 898T96 856Z"
        fill={PALETTE.wake}
      />
      <Path
        d="M96 856q44-26 88-4t88 0t88 0t88 0t88 0t88 0t88 0t88 0t88 0t102-6"
        stroke={COLORS.card}
        strokeWidth={13}
      />
    </>
  );
}

function DhoniDrawingView({width, height}: Size): ReactElement {
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${DHONI_VIEW_BOX.width} ${DHONI_VIEW_BOX.height}`}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Rigging />
        <Sail />
        <Hull />
        <Wake />
      </G>
    </Svg>
  );
}

/** A vector drawing: on a tablet the dhoni is far larger than a bundled picture. */
export const DhoniDrawing = memo(DhoniDrawingView);
