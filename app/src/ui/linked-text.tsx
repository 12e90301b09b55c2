import { tokenize } from 'linkifyjs';
import type { ReactNode } from 'react';
import { Link } from './link';
import { Text } from './text.tsx';
import type { Color } from './theme.ts';

const OPENABLE = /^(https?|mailto):/i;

/** What a person wrote, exactly as typed, with its web and mail addresses tappable. */
export function LinkedText({ children, color }: { children: string; color?: Color }): ReactNode {
  return (
    <Text selectable color={color}>
      {tokenize(children).map((token) =>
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
