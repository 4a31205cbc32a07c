import { Canvas, Circle, Fill, Group, LinearGradient, Path } from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';

const DRAWING_SIZE = { width: 360, height: 200 };
const RIDGES = [
  {
    color: '#B7799A',
    path: 'M0 128 L52 92 L86 112 L140 70 L196 122 L246 100 L300 130 L360 104 V200 H0 Z',
  },
  {
    color: '#6B5A8E',
    path: 'M0 146 L44 124 L104 150 L170 118 L236 154 L298 132 L360 150 V200 H0 Z',
  },
  { color: '#2C3663', path: 'M0 170 C60 150 110 160 170 174 S290 156 360 168 V200 H0 Z' },
];

/** A sunset that stands behind the sample until there is a photo without a stamp to use. */
export function SampleLandscape({ size }: { size: Size }) {
  const scale = [
    { scaleX: size.width / DRAWING_SIZE.width },
    { scaleY: size.height / DRAWING_SIZE.height },
  ];
  return (
    <Canvas style={size}>
      <Fill>
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: 0, y: size.height * 0.7 }}
          colors={['#5B7FC7', '#E9A7A0', '#FFD9A0']}
        />
      </Fill>
      <Circle
        cx={size.width * 0.76}
        cy={size.height * 0.44}
        r={size.height * 0.13}
        color="#FFF3D6"
      />
      <Group transform={scale}>
        {RIDGES.map(({ color, path }) => (
          <Path key={color} path={path} color={color} />
        ))}
      </Group>
    </Canvas>
  );
}
