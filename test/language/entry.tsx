import { App } from '@coached/app/src/app.tsx';
import { platform } from '@coached/app/src/platform/real';
import { createPseudoTranslator, PSEUDO_LOCALE } from '@coached/dev/strings/pseudo';
import { registerRootComponent } from 'expo';

// Scenes find their way by English words, so the language changes once each is set.
const translator = createPseudoTranslator('en-GB');
addEventListener('languagechange', () => void translator.changeLanguage(PSEUDO_LOCALE));

const withPseudoLocale = { ...platform, translator };

registerRootComponent(() => <App platform={withPseudoLocale} />);
