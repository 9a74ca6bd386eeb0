import { Circle, G, Line, Polygon } from 'react-native-svg';
import { type Axis, MAX_AXIS_SCORE } from '../../shared/taste';
import type { CardColors } from '../../theme/cardColors';
import CardText from './CardText';
import type { Trait } from './describeResult';

/** A score of zero lies off the centre, so that four of them still make a shape. */
const RADIUS = { min: 24, max: 80 };
const RING_SCORES = Array.from({ length: MAX_AXIS_SCORE + 1 }, (_, score) => score);

const SPOKES = {
  a: { x: 0, y: -1, label: { x: 0, y: -106 } },
  b: { x: 1, y: 0, label: { x: 128, y: -3 } },
  c: { x: 0, y: 1, label: { x: 0, y: 101 } },
  d: { x: -1, y: 0, label: { x: -128, y: -3 } },
};

function pointAt(axis: Axis, score: number) {
  const radius = RADIUS.min + ((RADIUS.max - RADIUS.min) * score) / MAX_AXIS_SCORE;
  return [SPOKES[axis].x * radius, SPOKES[axis].y * radius];
}

export default function Radar({ traits, colors }: { traits: Trait[]; colors: CardColors }) {
  const grid = { fill: 'none', stroke: colors.ink, strokeOpacity: 0.2, strokeWidth: 0.75 };
  return (
    <>
      {RING_SCORES.map(score => (
        <Polygon
          key={score}
          points={traits.map(({ axis }) => pointAt(axis, score)).join(' ')}
          {...grid}
        />
      ))}
      <Polygon
        points={traits.map(({ axis, score }) => pointAt(axis, score)).join(' ')}
        fill={colors.chart}
        fillOpacity={0.42}
        stroke={colors.chart}
        strokeWidth={2}
      />
      {traits.map(({ axis, score, pole, writtenScore }) => {
        const [endX, endY] = pointAt(axis, MAX_AXIS_SCORE);
        const [scoreX, scoreY] = pointAt(axis, score);
        const { label } = SPOKES[axis];
        return (
          <G key={axis}>
            <Line x2={endX} y2={endY} {...grid} />
            <Circle cx={scoreX} cy={scoreY} r={3.5} fill={colors.chart} />
            <CardText variant="label" {...label}>
              {pole}
            </CardText>
            <CardText variant="score" x={label.x} y={label.y + 15}>
              {writtenScore}
            </CardText>
          </G>
        );
      })}
    </>
  );
}
