import clsx from 'clsx';
import { useState } from 'react';
import { Image, View } from 'react-native';
import type { Perfume } from '../../shared/responses/perfumes';
import { COLORS, FAMILY_COLORS } from '../../theme/colors';
import Bottle from './Bottle';

const shapeOf = ({ id }: Perfume) => [...id].reduce((sum, digit) => sum + digit.charCodeAt(0), 0);

interface PerfumePictureProps {
  perfume: Perfume;
  /** Its size and corners. */
  className: string;
}

/** The perfume's image or, if it has none that loads, a bottle in the colours of its families. */
export default function PerfumePicture({ perfume, className }: PerfumePictureProps) {
  const [failed, setFailed] = useState(false);
  const [main = COLORS.control, second = main] = perfume.families.map(name => FAMILY_COLORS[name]);
  const uri = failed ? null : perfume.imageUrl;
  return (
    <View
      aria-hidden
      className={clsx('overflow-hidden', uri && 'border border-rule', className)}
      style={{ backgroundColor: uri ? COLORS.card : `${main}24` }}
    >
      <View className="absolute inset-0">
        {uri ? (
          <Image
            source={{ uri }}
            resizeMode="contain"
            onError={() => setFailed(true)}
            className="flex-1"
          />
        ) : (
          <Bottle shape={shapeOf(perfume)} colors={[main, second]} />
        )}
      </View>
    </View>
  );
}
