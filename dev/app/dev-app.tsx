import { App } from '@coached/app/src/app.tsx';
import type { Platform } from '@coached/app/src/platform/platform.ts';
import { Button } from '@coached/app/src/ui/button.tsx';
import { Row, Stack } from '@coached/app/src/ui/layout.tsx';
import { Text } from '@coached/app/src/ui/text.tsx';
import { useColors } from '@coached/app/src/ui/theme.ts';
import type { Role } from '@coached/domain/accounts/profile';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

const POLL_MS = 1000;

/** The latest mailed code. It is only looked for while nobody is signed in. */
function useLatestCode({ network, savedAccount }: Platform): string | undefined {
  const [code, setCode] = useState<string>();
  useEffect(() => {
    async function look(): Promise<string | undefined> {
      if (await savedAccount.read()) return undefined;
      const response = await fetch(`${network.serverUrl}/dev/latest-code`);
      return (await response.json()).code;
    }
    const timer = setInterval(() => void look().then(setCode, () => {}), POLL_MS);
    return () => clearInterval(timer);
  }, [network, savedAccount]);
  return code;
}

/** The app, over a strip that offers the demo accounts and the latest mailed code. */
export function DevApp({ platform }: { platform: Platform }): ReactNode {
  const { serverUrl } = platform.network;
  const code = useLatestCode(platform);
  const [starts, setStarts] = useState(0);
  const [isHidden, setHidden] = useState(false);
  const backgroundColor = useColors().goldSoft;

  async function signInAs(role: Role): Promise<void> {
    const url = `${serverUrl}/dev/sign-in?as=${role}`;
    if (platform.transport === 'cookie') {
      await platform.savedAccount.write(null);
      return location.assign(url);
    }
    const response = await fetch(`${url}&transport=token`);
    await platform.savedAccount.write(await response.json());
    return setStarts(starts + 1);
  }

  return (
    <Stack grow gap={0}>
      <App key={starts} platform={platform} />
      {!isHidden && (
        <Row
          role="complementary"
          aria-label="Development"
          wrap
          gap={0}
          style={{
            backgroundColor,
            justifyContent: 'center',
            paddingBottom: initialWindowMetrics?.insets.bottom,
          }}
        >
          {code !== undefined && (
            <Text variant="label" color="gold" selectable style={{ padding: 8 }}>
              Latest mailed code: {code}
            </Text>
          )}
          <Row gap={0}>
            <Button label="Demo coach" kind="bare" onPress={() => void signInAs('coach')} />
            <Button label="Demo client" kind="bare" onPress={() => void signInAs('client')} />
            <Button
              label="Development page"
              kind="bare"
              icon={Wrench}
              iconOnly
              onPress={() => void Linking.openURL(`${serverUrl}/dev`)}
            />
            <Button
              label="Hide this strip"
              kind="bare"
              icon={X}
              iconOnly
              onPress={() => setHidden(true)}
            />
          </Row>
        </Row>
      )}
    </Stack>
  );
}
