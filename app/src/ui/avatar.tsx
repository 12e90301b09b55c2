import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text.tsx';
import { makeStyles, RADIUS } from './theme.ts';

const useStyles = makeStyles((colors) => ({
  avatar: {
    width: 40,
    height: 40,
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

export function Avatar({ name }: { name: string }): ReactNode {
  return (
    <View aria-hidden style={useStyles().avatar}>
      <Text variant="tag" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
