import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/button.tsx';
import { Screen, type ScreenProps } from '../ui/screen.tsx';
import { useGo } from './use-go.ts';

/** A screen that opens over the tabs, with the way back. */
export function DetailScreen(props: ScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      leading={
        <IconButton label={t('app.back')} kind="bare" icon={ChevronLeft} onPress={useGo().back} />
      }
      {...props}
    />
  );
}
