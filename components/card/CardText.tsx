import { Text } from 'react-native-svg';
import { FONTS } from '../../theme/typography';

// Unlike other text, SVG text needs the weight beside the family, or iOS draws the regular face.
const FACES = {
  serif: { fontFamily: FONTS.serif, fontWeight: '700' },
  regular: { fontFamily: FONTS.regular, fontWeight: '400' },
  semiBold: { fontFamily: FONTS.semiBold, fontWeight: '600' },
};

const VARIANTS = {
  code: { ...FACES.serif, fontSize: 62, letterSpacing: 5 },
  title: { ...FACES.serif, fontSize: 23 },
  brand: { ...FACES.serif, fontSize: 15 },
  body: { ...FACES.regular, fontSize: 13.5 },
  label: { ...FACES.semiBold, fontSize: 13 },
  family: { ...FACES.semiBold, fontSize: 12 },
  score: { ...FACES.regular, fontSize: 11 },
};

interface CardTextProps {
  variant: keyof typeof VARIANTS;
  /** The line's centre. */
  x?: number;
  /** The line's baseline. */
  y: number;
  children: string;
}

export default function CardText({ variant, x = 0, ...props }: CardTextProps) {
  return <Text x={x} textAnchor="middle" {...VARIANTS[variant]} {...props} />;
}
