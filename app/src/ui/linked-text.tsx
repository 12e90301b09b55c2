import { tokenize } from 'linkifyjs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Link } from './link';
import { Text } from './text.tsx';
import type { Color } from './theme.ts';

const OPENABLE = /^(https?|mailto):/i;

/** Most text fails this, and spares a screen the slow setting up of the link finder. */
const MAY_LINK = /\S[.:]\S/;

const styles = StyleSheet.create({ written: { textAlign: 'auto' } });

/** What a person wrote, exactly as typed, with its web and mail addresses tappable. */
export function LinkedText({ children, color }: { children: string; color?: Color }): ReactNode {
  return (
    <Text selectable color={color} style={styles.written}>
      {!MAY_LINK.test(children)
        ? children
        : tokenize(children).map((token) =>
            token.isLink && OPENABLE.test(token.toHref('https')) ? (
              <Link key={token.startIndex()} url={token.toHref('https')}>
                {token.toString()}
              </Link>
            ) : (
              token.toString()
            ),
          )}
    </Text>
  );
}
