import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';

/** As wide as the screen's margin, so that no neighbour shows at rest. */
const GAP = 20;
const ROW = { flexDirection: 'row', gap: GAP } as const;
const SLOP = 12;
const COASTING_SECONDS = 0.2;
const SHARE_THAT_TURNS = 0.25;

/** Slides a row of full-width pages under the finger, and settles on one. */
export function useSwipePager(count: number) {
  const [page, setPage] = useState(0);
  const [stride, setStride] = useState(0);
  const shift = useSharedValue(0);

  function turnTo(wanted: number) {
    const reachable = clamp(wanted, 0, count - 1);
    setPage(reachable);
    shift.set(withTiming(-reachable * stride));
  }

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setStride(layout.width + GAP);
    shift.set(-page * (layout.width + GAP));
  }

  const swipe = usePanGesture({
    runOnJS: true,
    enabled: count > 1,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({ translationX }) => shift.set(translationX - page * stride),
    onDeactivate: ({ translationX, velocityX }) => {
      const reach = translationX + velocityX * COASTING_SECONDS;
      turnTo(Math.abs(reach) > stride * SHARE_THAT_TURNS ? page - Math.sign(reach) : page);
    },
  });

  const style = [ROW, { transform: [{ translateX: shift }] }];
  return { page, turnTo, swipe, row: { style, onLayout } };
}
