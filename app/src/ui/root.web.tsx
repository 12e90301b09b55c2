import extended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Toaster } from 'sonner';
import { LIVE_REGION } from './announce.web.ts';
import { Box } from './elements';
import { FONT_FAMILY, RADIUS, TOAST_MARGIN, useColors, useScheme } from './theme.ts';
import './page.css';

const face = { weight: '100 900', display: 'swap' } as const;
document.fonts.add(new FontFace('Inter', `url(${latin})`, face));
document.fonts.add(
  new FontFace('Inter Extended', `url(${extended})`, {
    ...face,
    unicodeRange: 'U+100-2FF, U+1E00-1EFF',
  }),
);

export function Root({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const scheme = useScheme();
  const colors = useColors();

  useEffect(() => {
    const { style } = document.documentElement;
    style.colorScheme = scheme;
    style.backgroundColor = colors.background;
    style.setProperty('--focus', colors.accent);
  }, [scheme, colors]);

  return (
    <Box style={{ flex: 1, backgroundColor: colors.background }}>
      {children}
      <div {...LIVE_REGION} />
      <Toaster
        position="top-center"
        mobileOffset={{ left: TOAST_MARGIN, right: TOAST_MARGIN }}
        theme={scheme}
        containerAriaLabel={t('app.notices')}
        toastOptions={{
          style: { fontFamily: FONT_FAMILY, fontSize: 15, borderRadius: RADIUS.control },
        }}
      />
    </Box>
  );
}
