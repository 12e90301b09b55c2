import { explain } from '@coached/client/explain';
import { isRefusal } from '@coached/domain/contract/problem';
import { planInTheWay } from '@coached/domain/programs/routes';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSay } from '../../strings/use-say.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { ErrorBanner } from '../../ui/failure.tsx';
import { Text } from '../../ui/text.tsx';

interface Props<Input> {
  label: string;
  call: UseMutationResult<object, Error, Input>;
  disabled?: boolean;
  onPress: () => void;
}

/** The button that puts a plan on a calendar, and the question it leads to if another is there. */
export function PlacingFooter<Input extends { pauseCurrent: boolean }>({
  call,
  ...button
}: Props<Input>): ReactNode {
  const { t } = useTranslation();
  const say = useSay();
  return (
    <>
      {call.isError && isRefusal(call.error, planInTheWay) ? (
        <Dialog
          title={t('programs.inTheWay.title')}
          onClose={call.reset}
          actions={
            <>
              <Button label={t('app.cancel')} grow onPress={call.reset} />
              <Button
                label={t('programs.inTheWay.confirm')}
                kind="primary"
                grow
                onPress={() => call.mutate({ ...call.variables, pauseCurrent: true })}
              />
            </>
          }
        >
          <Text>{say(explain(call.error))}</Text>
        </Dialog>
      ) : (
        <ErrorBanner error={call.error} />
      )}
      <Button {...button} kind="primary" large busy={call.isPending} />
    </>
  );
}
