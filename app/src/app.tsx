import { createTranslator } from '@coached/domain/strings/translator';
import { getLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountGate } from './accounts/account-gate.tsx';
import { type Platform, PlatformContext } from './platform/platform.ts';
import { Appearance } from './ui/appearance.tsx';
import { Root } from './ui/root';

export function App({ platform }: { platform: Platform }): ReactNode {
  const [translator] = useState(
    () => platform.translator ?? createTranslator(getLocales()[0].languageTag),
  );
  return (
    <PlatformContext value={platform}>
      <I18nextProvider i18n={translator}>
        <SafeAreaProvider>
          <Appearance>
            <Root>
              <StatusBar />
              <AccountGate />
            </Root>
          </Appearance>
        </SafeAreaProvider>
      </I18nextProvider>
    </PlatformContext>
  );
}
