import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';
import { Box } from './elements';
import { RADIUS } from './theme.ts';

const SIZE = 180;

export function QrCode({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Box
      accessible
      role="img"
      aria-label={label}
      style={{ borderRadius: RADIUS.control, overflow: 'hidden' }}
    >
      <SvgXml xml={renderSVG(text, { border: 3 })} width={SIZE} height={SIZE} />
    </Box>
  );
}
