import { PROVIDERS } from '@coached/domain/devices/connection';
import { finishConnection, listProviders, SETBACKS } from '@coached/domain/devices/routes';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { sourceName } from '../strings/source-name.ts';
import { useAnswer } from '../sync/use-answer.ts';
import { useClient } from '../sync/use-client.ts';
import { Banner } from '../ui/banner.tsx';
import { ErrorBanner } from '../ui/failure.tsx';
import { toast } from '../ui/toast';
import { PhoneCards } from './phone-cards.tsx';
import { ProviderCard } from './provider-card.tsx';

/** A consent page leads back here, with a ticket or a setback. */
export function DevicesScreen({
  ticket,
  setback,
}: {
  ticket?: string;
  setback?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { data } = useAnswer(listProviders, {}, { remember: true });
  const known = SETBACKS.find((each) => each === setback);
  return (
    <DetailScreen title={t('devices.title')} subtitle={t('devices.hint')} width="form">
      {known && <Banner tone="red" text={t(`devices.setbacks.${known}`)} />}
      {ticket !== undefined && <Finishing ticket={ticket} />}
      <PhoneCards />
      {PROVIDERS.map((provider) => (
        <ProviderCard
          key={provider}
          provider={provider}
          isOffered={data?.offered.includes(provider) ?? true}
        />
      ))}
    </DetailScreen>
  );
}

function Finishing({ ticket }: { ticket: string }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const { dispatch } = useNavigation();
  // A query, so that a ticket is spent once even if both the browser and a link hand it over.
  const { error } = useQuery({
    queryKey: [finishConnection.path, ticket],
    staleTime: 'static',
    async queryFn() {
      const { provider } = await client.api.call(finishConnection, { ticket });
      await client.sync();
      toast(t('devices.connectedTo', { name: sourceName(provider) }));
      dispatch(CommonActions.replaceParams({}));
      return provider;
    },
  });
  return <ErrorBanner error={error} />;
}
