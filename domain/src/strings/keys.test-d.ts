// The type check fails if any of these mistakes compiles.
import { message } from './message.ts';
import { createTranslator } from './translator.ts';

const { t } = createTranslator('en');
declare const unit: 'kg' | 'stone';

// @ts-expect-error There is no such string.
t('app.noSuchString');
// @ts-expect-error There is no such string.
t('app.noSuchString', { count: 1 });
// @ts-expect-error One of the units has no string.
t(`units.symbol.${unit}`);
// @ts-expect-error There is no such string.
message('app.noSuchString');
