import type { Message } from '@coached/domain/strings/message';
import { createContext, type ReactNode, use, useId } from 'react';
import { useSay } from '../strings/use-say.ts';
import { useAnnounced } from './announce';
import { Box } from './elements';
import { Stack } from './layout.tsx';
import { Caption, Text } from './text.tsx';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: Message;
  grow?: boolean;
}

const NoteContext = createContext<string | undefined>(undefined);

/** Makes a screen reader say the hint or error of the field around a control, after its name. */
export function useFieldNote(): object {
  return { 'aria-describedby': use(NoteContext) };
}

export function FieldError({ error }: Pick<FieldProps, 'error'>): ReactNode {
  const say = useSay();
  useAnnounced(error && say(error));
  return (
    error && (
      <Caption color="red" role="alert">
        {say(error)}
      </Caption>
    )
  );
}

/** A control with its label above it, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const id = useId();
  const hasNote = error !== undefined || hint !== undefined;
  return (
    <Stack gap={4} grow={grow}>
      <Text variant="tag" color="muted" aria-hidden>
        {label}
      </Text>
      <NoteContext value={hasNote ? id : undefined}>{children}</NoteContext>
      {hasNote && (
        <Box id={id}>{error ? <FieldError error={error} /> : <Caption>{hint}</Caption>}</Box>
      )}
    </Stack>
  );
}
