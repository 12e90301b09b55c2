import { bundledPath } from '@coached/domain/media/bundled';
import type { ReactNode } from 'react';
import { Image, type ImageProps, StyleSheet } from 'react-native';
import { usePlatform } from '../platform/platform.ts';

interface Props extends Pick<ImageProps, 'style' | 'onError'> {
  /** Always a bundled one, since the server makes no poster of an uploaded video. */
  posterKey: string;
}

/** Fills its parent, over whatever should show when the picture cannot be fetched. */
export function Poster({ posterKey, style, onError }: Props): ReactNode {
  return (
    <Image
      source={{ uri: usePlatform().network.serverUrl + bundledPath(posterKey) }}
      alt=""
      onError={onError}
      resizeMode="contain"
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}
