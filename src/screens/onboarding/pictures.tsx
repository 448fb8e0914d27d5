// Each picture fills a 300 × 220 view box.

import { Circle, G, Path, Rect } from "react-native-svg";

import { FREE_SCREENSHOTS } from "../../billing/allowance";
import type { Theme } from "../../styles/themes";
import { darkroom, HIGHLIGHTER } from "../../styles/tokens";

interface Props {
  theme: Theme;
}

const ROUND = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

/** A 72 × 128 screenshot with one highlighted line. */
function Screenshot({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Rect
        width={72}
        height={128}
        rx={10}
        fill={darkroom.ground}
        stroke={darkroom.photoBorder}
        strokeWidth={3}
      />
      <Circle cx={17} cy={19} r={6} fill={darkroom.hairline} />
      <Rect x={10} y={33} width={52} height={36} rx={5} fill={darkroom.hairline} />
      <Path
        d="M31 19h22M13 81h46M13 103h46M13 114h24"
        stroke={darkroom.hairline}
        strokeWidth={5}
        {...ROUND}
      />
      <Path d="M13 92h36" stroke={HIGHLIGHTER} strokeWidth={5} {...ROUND} />
    </G>
  );
}

export function HowPicture({ theme }: Props) {
  return (
    <>
      <Screenshot transform="translate(10 48) rotate(-8)" />
      <Screenshot transform="translate(50 46) rotate(5)" />
      <Path d="M132 110h20m-7-7 7 7-7 7" stroke={theme.inkSoft} strokeWidth={2} {...ROUND} />
      <Rect x={164} y={22} width={130} height={176} rx={14} fill={theme.paper} />
      <Path d="M183 46h66" stroke={theme.ink} strokeWidth={9} {...ROUND} />
      <Path
        d="M180 68h22M180 109h32M180 150h18"
        stroke={theme.inkFaint}
        strokeWidth={3}
        {...ROUND}
      />
      <Path
        d="M181 80h95M181 91h62M181 133h80M181 162h95M181 173h50"
        stroke={theme.hairline}
        strokeWidth={5}
        {...ROUND}
      />
      <Path d="M182 121h66" stroke={HIGHLIGHTER} strokeWidth={8} {...ROUND} />
    </>
  );
}

export function PrivacyPicture({ theme }: Props) {
  return (
    <>
      <Rect
        x={95}
        y={8}
        width={110}
        height={204}
        rx={22}
        fill={theme.paper}
        stroke={theme.ink}
        strokeWidth={3}
      />
      <Path d="M138 22h24" stroke={theme.ink} strokeWidth={7} {...ROUND} />
      <Screenshot transform="translate(107 58) rotate(-7) scale(0.8)" />
      <Screenshot transform="translate(137 56) rotate(5) scale(0.8)" />
      <Circle cx={202} cy={172} r={29} fill={HIGHLIGHTER} />
      <Rect x={190} y={168} width={24} height={18} rx={4} fill={darkroom.ground} />
      <Path d="M195 168v-4a7 7 0 0 1 14 0v4" stroke={darkroom.ground} strokeWidth={3} {...ROUND} />
    </>
  );
}

const PER_ROW = 5;

export function AllowancePicture() {
  return Array.from({ length: FREE_SCREENSHOTS }, (_, position) => {
    const x = 14 + (position % PER_ROW) * 56;
    const y = 21 + Math.floor(position / PER_ROW) * 94;
    return <Screenshot key={position} transform={`translate(${x} ${y}) scale(0.66)`} />;
  });
}
