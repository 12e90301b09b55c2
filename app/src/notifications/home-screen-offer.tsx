import SquarePlus from 'lucide-react-native/icons/square-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/platform.ts';
import { Banner } from '../ui/banner.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { Steps } from '../ui/steps.tsx';

/** Shows only in Safari on an iPhone, which has no button of its own for installing. */
export function HomeScreenOffer(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (!usePlatform().needsHomeScreen) return null;
  return (
    <>
      <Banner
        icon={SquarePlus}
        tone="accent"
        text={t('notifications.homeScreen.offer')}
        action={{ label: t('notifications.homeScreen.how'), onPress: () => setOpen(true) }}
      />
      {isOpen && (
        <Dialog title={t('notifications.homeScreen.title')} onClose={() => setOpen(false)}>
          <Steps steps={t('notifications.homeScreen.steps', { returnObjects: true })} />
        </Dialog>
      )}
    </>
  );
}
