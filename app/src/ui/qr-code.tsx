import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';
import { RADIUS } from './theme.ts';

const SIZE = 180;

export function QrCode({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ borderRadius: RADIUS.control, overflow: 'hidden' }}
    >
      <SvgXml xml={renderSVG(text, { border: 3 })} width={SIZE} height={SIZE} />
    </View>
  );
}
