import { type Ref, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import type { TestResult } from '../../shared/responses/accounts';
import { CARD_COLORS } from '../../theme/cardColors';
import { COLORS, FAMILY_COLORS } from '../../theme/colors';
import CardText from './CardText';
import { traitsOf } from './describeResult';
import Radar from './Radar';

const WIDTH = 360;
const HEIGHT = 560;
const HILLS = ['M0 520q70-28 170-16t190-10v66H0z', 'M0 536q90 22 190 10t170-22v36H0z'];
const FAMILY_SPACING = 108;

/** The card as wide as its parent, with square corners. `ref` gives the SVG, for capture. */
export default function CardDrawing({ result, ref }: { result: TestResult; ref?: Ref<Svg> }) {
  const { t } = useTranslation();
  const gradientId = useId();
  const { scentCode, topFamilies } = result;
  const colors = CARD_COLORS[scentCode];
  const [firstLine, secondLine] = t(`taste.identities.${scentCode}.description`).split('\n');

  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg ref={ref} width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            r={HEIGHT}
            cx={WIDTH * 0.9}
            cy={0}
          >
            <Stop offset={0} stopColor={colors.glow} />
            <Stop offset={0.42} stopColor={colors.haze} />
            <Stop offset={1} stopColor={colors.ground} />
          </RadialGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
        {HILLS.map(outline => (
          <Path key={outline} d={outline} fill={colors.haze} fillOpacity={0.4} />
        ))}
        <G transform={`translate(${WIDTH / 2} 0)`} fill={colors.ink}>
          <CardText variant="code" y={86}>
            {scentCode}
          </CardText>
          <CardText variant="title" y={126}>
            {t(`taste.identities.${scentCode}.title`)}
          </CardText>
          <CardText variant="body" y={152}>
            {firstLine}
          </CardText>
          <CardText variant="body" y={171}>
            {secondLine}
          </CardText>
          <G transform="translate(0 316)">
            <Radar traits={traitsOf(result, t)} colors={colors} />
          </G>
          {topFamilies.map((family, index) => (
            <G key={family} transform={`translate(${(index - 1) * FAMILY_SPACING} 470)`}>
              <Rect x={-51} y={-16} width={102} height={32} rx={16} fill={colors.haze} />
              <Circle cx={-36} r={5} fill={FAMILY_COLORS[family]} stroke={COLORS.inverse} />
              <CardText variant="family" x={8} y={4.25}>
                {t(`common.families.${family}`)}
              </CardText>
            </G>
          ))}
          <CardText variant="brand" y={532}>
            {t('common.appName')}
          </CardText>
        </G>
      </Svg>
    </View>
  );
}
