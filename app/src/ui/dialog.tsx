import { useMutation } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from './announce';
import { Button, IconButton } from './button.tsx';
import { ErrorBanner } from './failure.tsx';
import { AboveKeyboard, ShrinkingScroll } from './keyboard';
import { Row, Stack } from './layout.tsx';
import { Text } from './text.tsx';
import { makeStyles, useIsWide } from './theme.ts';

const useStyles = makeStyles((colors) => ({
  scrim: {
    flex: 1,
    backgroundColor: colors.scrim,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  centered: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxHeight: '92%',
    backgroundColor: colors.card,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  tall: { height: 720 },
  floating: { borderRadius: 24, borderWidth: 1, borderColor: colors.line },
  header: { paddingLeft: 20, paddingRight: 8, paddingTop: 12 },
  content: { paddingHorizontal: 20, paddingTop: 4, paddingBottom: 20, gap: 16 },
  actions: { paddingHorizontal: 20, paddingTop: 4, paddingBottom: 20 },
}));

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay in sight while the content scrolls. */
  actions?: ReactNode;
  large?: boolean;
  /** Keeps one height, so that a search field stays put while its results change. */
  tall?: boolean;
  /** The content scrolls itself, as a list does. */
  fill?: boolean;
  /** The id of the text that a screen reader says after the title. */
  'aria-describedby'?: string;
}

/** A sheet on a phone, and a window at a desk. It is open while it is rendered. */
export function Dialog({
  title,
  onClose,
  children,
  actions,
  large,
  tall,
  fill,
  ...aria
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const size = { maxWidth: large ? 720 : 480, paddingBottom: bottom };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      {...aria}
      onRequestClose={onClose}
    >
      <AboveKeyboard style={[styles.scrim, isWide && styles.centered, { paddingTop: top }]}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.panel, isWide && styles.floating, tall && styles.tall, size]}>
          <Row style={styles.header}>
            <Text variant="heading" level={2} grow>
              {title}
            </Text>
            <IconButton label={t('app.close')} icon={X} onPress={onClose} />
          </Row>
          {fill ? (
            <Stack grow style={styles.content}>
              {children}
            </Stack>
          ) : (
            <ShrinkingScroll
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ShrinkingScroll>
          )}
          {actions !== undefined && (
            <Row wrap style={styles.actions}>
              {actions}
            </Row>
          )}
        </View>
      </AboveKeyboard>
    </Modal>
  );
}

interface ConfirmProps extends Pick<Props, 'title' | 'onClose'> {
  text: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
  /** The dialog closes when this is done, or stays to say why it failed. */
  onConfirm: () => Promise<unknown>;
}

/** For what cannot be undone. Where it can, do it and offer Undo. */
export function Confirm({
  text,
  confirm,
  cancel,
  destructive,
  onConfirm,
  ...props
}: ConfirmProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: onConfirm,
    onSuccess() {
      announce(t('app.finished', { action: confirm }));
      props.onClose();
    },
  });
  const textId = useId();
  const actions = (
    <>
      <Button label={cancel ?? t('app.cancel')} grow onPress={props.onClose} />
      <Button
        label={confirm}
        kind={destructive ? 'danger' : 'primary'}
        grow
        busy={isPending}
        onPress={mutate}
      />
    </>
  );
  return (
    <Dialog {...props} actions={actions} aria-describedby={textId}>
      <Text id={textId}>{text}</Text>
      <ErrorBanner error={error} />
    </Dialog>
  );
}
