import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import CardDrawing from './CardDrawing';

/**
 * The card at the size of its shared image. A phone captures only what it has drawn, so this
 * stays on screen, and whatever is rendered after it must cover it.
 */
export default function CardForCapture(props: ComponentProps<typeof CardDrawing>) {
  const { mountWidth } = useServices().device.cardCapture;
  return (
    <View className="absolute inset-0 overflow-hidden">
      <View collapsable={false} style={{ width: mountWidth }}>
        <CardDrawing {...props} />
      </View>
    </View>
  );
}
