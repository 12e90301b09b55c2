import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { useGo } from '../navigation/use-go.ts';
import { Button } from '../ui/button.tsx';

/** The next step for someone whose own history is empty. */
export function ImportOffer(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    usePerson().isViewer && (
      <Button label={t('transfer.action')} icon={FileUp} onPress={() => go.to('Imports')} />
    )
  );
}
