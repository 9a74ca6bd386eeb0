import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CANVAS, type Picture } from './pictures/drawing';

/** Covers its parent, cropped around the centre. */
export default memo(function Illustration({ picture }: { picture: Picture }) {
  // A picture has dozens of paths. Mounting only its background first keeps a tap responsive.
  const backgroundLayers = picture.slice(0, 1);
  const layers = useDeferredValue(picture, backgroundLayers);
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox={CANVAS.join(' ')}
        preserveAspectRatio="xMidYMid slice"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {layers.map((layer, index) => (
          <Path key={index} {...layer} />
        ))}
      </Svg>
    </View>
  );
});
