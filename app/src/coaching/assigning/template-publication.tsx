import {
  countTemplateCopies,
  publishTemplate,
  type TemplateKind,
} from '@coached/domain/coaching/assignment';
import { changesRows } from '@coached/domain/sync/live';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswer } from '../../sync/use-answer.ts';
import { useCall } from '../../sync/use-call.ts';
import { Caption } from '../../ui/text.tsx';
import { PublishBar } from './publish-bar.tsx';

export function TemplatePublication(template: {
  kind: TemplateKind;
  templateId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { data, refetch } = useAnswer(countTemplateCopies, template, { live: changesRows });
  const call = useCall(publishTemplate, refetch);
  return (
    <>
      <Caption>{t('coaching.assign.builderHint')}</Caption>
      {data && <PublishBar {...data} call={call} onPublish={() => call.mutate(template)} />}
    </>
  );
}
