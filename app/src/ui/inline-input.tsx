import type { Message } from '@coached/domain/strings/message';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSay } from '../strings/use-say.ts';
import { FieldError } from './field.tsx';
import { Input, type InputProps } from './input.tsx';
import { toast } from './toast';
import { useAttempt } from './use-attempt.ts';
import { useSettled } from './use-settled.ts';

const PAUSE_MS = 1500;

const styles = StyleSheet.create({
  input: {
    minHeight: 32,
    marginHorizontal: -4,
    paddingHorizontal: 3,
    paddingVertical: 0,
    borderRadius: 6,
    borderColor: 'transparent',
    backgroundColor: 'transparent',
  },
});

interface Props extends Omit<InputProps, 'value'> {
  value: string;
  faultOf: (typed: string) => Message | undefined;
  onSave: (typed: string) => Promise<unknown>;
}

/** Stored text that is edited where it stands. It saves on a pause, Enter or leaving, unless at fault. */
export function InlineInput({ value, faultOf, onSave, style, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const say = useSay();
  const attempt = useAttempt();
  const [typed, setTyped] = useState<string>();
  const [fault, setFault] = useState<Message>();
  function save(): void {
    if (typed === undefined) return;
    const found = faultOf(typed);
    setFault(found);
    if (!found)
      attempt(
        onSave(typed).then(() => setTyped((newest) => (newest === typed ? undefined : newest))),
      );
  }
  const saveOnPause = useEffectEvent((text: string) => faultOf(text) ?? attempt(onSave(text)));
  const paused = useSettled(typed, PAUSE_MS);
  useEffect(() => {
    if (paused !== undefined) saveOnPause(paused);
  }, [paused]);
  const saveOnClosing = useEffectEvent(() => {
    const found = typed !== undefined && faultOf(typed);
    if (found) toast.error(t('app.notSaved', { typed, reason: say(found) }));
    else save();
  });
  useEffect(() => () => saveOnClosing(), []);
  return (
    <>
      <Input
        {...props}
        value={typed ?? value}
        invalid={fault !== undefined}
        style={[styles.input, style]}
        blurOnSubmit={false}
        onChangeText={setTyped}
        onSubmitEditing={save}
        onBlur={save}
      />
      <FieldError error={fault} />
    </>
  );
}
