import type { ReactNode } from 'react';
import { Image, type ImageProps, StyleSheet } from 'react-native';
import { useMediaUrl } from '../media/use-media-url.ts';

interface Props extends Pick<ImageProps, 'style' | 'onError'> {
  posterKey: string;
}

/** Fills its parent, over whatever should show when the picture cannot be fetched. */
export function Poster({ posterKey, style, onError }: Props): ReactNode {
  return (
    <Image
      source={{ uri: useMediaUrl(posterKey) }}
      alt=""
      onError={onError}
      resizeMode="contain"
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}
