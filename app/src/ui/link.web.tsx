import type { ReactNode } from 'react';
import type { LinkProps } from './link.tsx';

export function Link({ url, download, children }: LinkProps): ReactNode {
  return (
    <a
      href={url}
      download={download}
      target="_blank"
      rel="noreferrer ugc"
      style={{ color: 'inherit' }}
    >
      {children}
    </a>
  );
}
