import { StorageFailure } from '@coached/client/storage/failure';
import type { Account } from '@coached/domain/accounts/routes';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { type Platform, usePlatform } from '../platform/platform.ts';
import { Failure } from '../ui/failure.tsx';
import { Doorway } from './doorway.tsx';
import type { Opened, SignedInProps } from './signed-in.tsx';

/** Everything behind the sign-in screen is one download. */
export function loadSignedIn(): Promise<typeof import('./signed-in.tsx')> {
  return import('./signed-in.tsx');
}

async function open(platform: Platform, account: Account): Promise<Opened> {
  const [signedIn, storage] = await Promise.all([
    loadSignedIn(),
    platform.openStorage(account.userId).catch((cause: unknown) => {
      throw new StorageFailure(cause);
    }),
  ]);
  return signedIn.openApp(platform, account, storage);
}

export function OpenAccount(props: SignedInProps): ReactNode {
  const platform = usePlatform();
  const {
    data: opened,
    error,
    refetch,
  } = useQuery({
    queryKey: ['open'],
    queryFn: () => open(platform, props.account),
    staleTime: 'static',
    structuralSharing: false,
  });
  useEffect(() => opened?.run(), [opened]);

  if (opened) return <opened.App {...props} />;
  return (
    error && (
      <Doorway>
        <Failure error={error} onRetry={() => void refetch()} />
      </Doorway>
    )
  );
}
