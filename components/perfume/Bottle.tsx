import { useId } from 'react';
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { COLORS } from '../../theme/colors';
import { PAINTS } from '../../theme/paints';

/** Each stands on y = 88, around x = 0, with its neck at y = 34. */
const SHAPES = [
  {
    glass: 'M-16 35h32q6 0 6 6v41q0 6-6 6h-32q-6 0-6-6V41q0-6 6-6z',
    gleam: 'M-17 43v24',
    cap: { x: -9, y: 13, width: 18, height: 16, rx: 2.5 },
  },
  {
    glass: 'M-9 88a27.3 27.3 0 1 1 18 0z',
    gleam: 'M-21.5 60a22 22 0 0 1 9-15.5',
    cap: { x: -9, y: 12, width: 18, height: 18, rx: 9 },
  },
  {
    glass: 'M-15 49a15 15 0 0 1 30 0v30q0 9-9 9H-6q-9 0-9-9z',
    gleam: 'M-10.5 49q0-6 4.5-8.5',
    cap: { x: -6.5, y: 10, width: 13, height: 19, rx: 3 },
  },
  {
    glass: 'M-13 35h26l12 17-8 36h-34l-8-36z',
    gleam: 'M-12 42l-7.5 11 2 9',
    cap: { x: -8, y: 14, width: 16, height: 15, rx: 1.5 },
  },
  {
    glass: 'M-6 35H6c3 12 20 22 20 38 0 9-6 15-14 15h-24c-8 0-14-6-14-15 0-16 17-26 20-38z',
    gleam: 'M-21 73q0-7 5-14',
    cap: { x: -6.5, y: 10, width: 13, height: 20, rx: 6.5 },
  },
  {
    glass: 'M-19 35h38l8 8v38l-7 7h-40l-7-7V43z',
    gleam: 'M-17 40.5l-5 5V64',
    cap: { x: -13, y: 18, width: 26, height: 11, rx: 3 },
  },
];

interface BottleProps {
  /** Any whole number: the shapes repeat. */
  shape: number;
  /** From the shoulder down. */
  colors: [string, string];
}

export default function Bottle({ shape, colors }: BottleProps) {
  const gradientId = useId();
  const { glass, gleam, cap } = SHAPES[shape % SHAPES.length];
  return (
    <Svg width="100%" height="100%" viewBox="-38 0 76 100">
      <Defs>
        <LinearGradient id={gradientId} x2={0} y2={1}>
          <Stop offset={0.1} stopColor={colors[0]} />
          <Stop offset={1} stopColor={colors[1]} />
        </LinearGradient>
      </Defs>
      <Ellipse cy={89} rx={25} ry={2.5} fill={COLORS.ink} fillOpacity={0.12} />
      <Rect x={-4.5} y={27} width={9} height={10} fill={PAINTS.sand} />
      <Rect {...cap} fill={COLORS.ink} />
      <Path d={glass} fill={`url(#${gradientId})`} />
      <Rect x={-10} y={57} width={20} height={14} rx={1.5} fill={COLORS.page} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={gleam} stroke={PAINTS.white} strokeOpacity={0.4} strokeWidth={2} />
        <Path d="M-5.5 62h11M-3.5 66h7" stroke={COLORS.control} />
      </G>
    </Svg>
  );
}
