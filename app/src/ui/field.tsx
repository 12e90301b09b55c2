import type { Message } from '@coached/domain/strings/message';
import type { ReactNode } from 'react';
import { useSay } from '../strings/use-say.ts';
import { Stack } from './layout.tsx';
import { Caption, Text } from './text.tsx';
import { useAnnounced } from './use-announced.ts';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: Message;
  grow?: boolean;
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
  return (
    <Stack gap={4} grow={grow}>
      <Text variant="tag" color="muted" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? <FieldError error={error} /> : hint !== undefined && <Caption>{hint}</Caption>}
    </Stack>
  );
}
