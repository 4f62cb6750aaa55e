import type { ReactNode } from 'react';
import { Image } from 'react-native';

export function Mark({ size }: { size: number }): ReactNode {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/mark.png')}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    />
  );
}
