import type { ReactNode } from 'react';
import { Linking, Text } from 'react-native';
import { useAttempt } from './use-attempt.ts';

export interface LinkProps {
  url: string;
  /** A browser saves the file. A phone hands it to the app that opens such files. */
  download?: boolean;
  children: string;
}

export function Link({ url, children }: LinkProps): ReactNode {
  const attempt = useAttempt();
  return (
    <Text
      role="link"
      style={{ textDecorationLine: 'underline' }}
      onPress={() => attempt(Linking.openURL(url))}
    >
      {children}
    </Text>
  );
}
