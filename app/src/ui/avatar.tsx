import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Box } from './elements';
import { Text } from './text.tsx';
import { makeStyles, RADIUS } from './theme.ts';

const useStyles = makeStyles((colors) => ({
  avatar: {
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

function initialsOf(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

export function Avatar({
  name,
  uri,
  size = 40,
}: {
  name: string;
  uri?: string;
  size?: number;
}): ReactNode {
  return (
    <Box aria-hidden style={[useStyles().avatar, { width: size, height: size }]}>
      <Text variant={size > 48 ? 'heading' : 'tag'} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
      {uri !== undefined && <Image source={{ uri }} alt="" style={StyleSheet.absoluteFill} />}
    </Box>
  );
}
