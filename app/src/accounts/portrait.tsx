import { thumbnailOf } from '@coached/domain/media/key';
import type { ReactNode } from 'react';
import { useMedia } from '../media/use-media.ts';
import { Avatar } from '../ui/avatar.tsx';

interface Props {
  of: { displayName: string; pictureKey?: string | null };
  size?: number;
}

function Pictured({
  pictureKey,
  ...props
}: {
  pictureKey: string;
  name: string;
  size?: number;
}): ReactNode {
  return <Avatar {...props} uri={useMedia(thumbnailOf(pictureKey)).uri} />;
}

/** A person's picture, or their initials while there is none to show. */
export function Portrait({ of: { displayName: name, pictureKey }, size }: Props): ReactNode {
  return pictureKey ? (
    <Pictured pictureKey={pictureKey} name={name} size={size} />
  ) : (
    <Avatar name={name} size={size} />
  );
}
