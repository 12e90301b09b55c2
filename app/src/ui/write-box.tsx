import type { Schema } from '@coached/domain/contract/fields';
import { faultIn } from '@coached/domain/contract/validate';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { IconButton } from './button.tsx';
import { ErrorBanner } from './failure.tsx';
import { FieldError } from './field.tsx';
import { Input } from './input.tsx';
import { onEnter } from './keyboard';
import { Row, Stack } from './layout.tsx';
import { TARGET, useIsWide } from './theme.ts';

const LINE_HEIGHT = 22;
const MOST_LINES = 6;

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: TARGET,
    maxHeight: TARGET + (MOST_LINES - 1) * LINE_HEIGHT,
    lineHeight: LINE_HEIGHT,
    paddingVertical: 10,
  },
});

interface Props {
  label: string;
  text: string;
  schema: Schema<string>;
  /** Something is attached, so it can go with no text. */
  hasMore?: boolean;
  autoFocus?: boolean;
  busy?: boolean;
  error: Error | null;
  onChange: (text: string) => void;
  onSend: () => void;
  /** Buttons before the box. */
  children?: ReactNode;
}

/** A text box that grows, and its Send button. At a desk Enter sends, and Shift+Enter breaks the line. */
export function WriteBox({
  label,
  text,
  schema,
  hasMore,
  autoFocus,
  busy,
  error,
  onChange,
  onSend,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const box = useRef<ComponentRef<typeof TextInput>>(null);
  const fault = faultIn(schema, text.trim());
  const canSend = !fault && (hasMore || text.trim() !== '');
  function send(): void {
    if (canSend && !busy) onSend();
  }

  function pressSend(): void {
    send();
    // Send is about to be disabled, and one message is often followed by another.
    if (text !== '') box.current?.focus();
  }
  return (
    <Stack gap={4}>
      <ErrorBanner error={error} />
      <FieldError error={fault} />
      <Row gap={4} style={styles.row}>
        {children}
        <Input
          ref={box}
          label={label}
          placeholder={label}
          multiline
          autoFocus={autoFocus}
          readOnly={busy}
          value={text}
          invalid={fault !== undefined}
          style={styles.input}
          onChangeText={onChange}
          {...(isWide && onEnter(send))}
        />
        <IconButton
          label={t('app.send')}
          kind="primary"
          icon={SendHorizontal}
          disabled={!canSend}
          busy={busy}
          onPress={pressSend}
        />
      </Row>
    </Stack>
  );
}
