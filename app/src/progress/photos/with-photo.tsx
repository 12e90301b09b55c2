import { notFound } from '@coached/domain/contract/problem';
import type { ProgressPhoto } from '@coached/domain/progress/photo';
import type { ReactNode } from 'react';
import { usePerson } from '../../accounts/person.tsx';
import { AwaitedScreen, DeadEnd } from '../../navigation/dead-end.tsx';
import { useShelvedRow } from '../../sync/use-rows.ts';

export function WithPhoto({
  id,
  children,
}: {
  id: string;
  children: (photo: ProgressPhoto) => ReactNode;
}): ReactNode {
  const photo = useShelvedRow(usePerson().scope, 'progressPhotos', id);
  if (photo) return children(photo);
  return photo === null ? <DeadEnd problem={notFound} /> : <AwaitedScreen />;
}
