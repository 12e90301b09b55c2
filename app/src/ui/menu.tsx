import { compact } from 'es-toolkit';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './button.tsx';
import { Dialog } from './dialog.tsx';
import { Box } from './elements';
import { type Glyph, Icon } from './icon.tsx';
import { ListRow } from './list-row.tsx';

const styles = StyleSheet.create({ items: { marginHorizontal: -16 } });

/** It either does something at once, or opens a dialog. */
export type MenuItem = { label: string; icon: Glyph; destructive?: boolean } & (
  | { onPress: () => void; dialog?: never }
  | { dialog: (close: () => void) => ReactNode; onPress?: never }
);

interface Props {
  /** Names the button. */
  label: string;
  title: string;
  items: readonly (MenuItem | false)[];
}

/** A sheet of actions, for a control of one's own to open. */
export function useMenu(
  title: string,
  items: Props['items'],
): { open: () => void; dialogs: ReactNode } {
  const [isOpen, setOpen] = useState(false);
  const [chosen, setChosen] = useState<string>();
  const offered = compact(items);

  function choose(item: MenuItem): void {
    setOpen(false);
    setChosen(item.label);
    item.onPress?.();
  }

  const dialogs = (
    <>
      {isOpen && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          <Box style={styles.items}>
            {offered.map((item) => (
              <ListRow
                key={item.label}
                leading={<Icon glyph={item.icon} color={item.destructive ? 'red' : 'muted'} />}
                title={item.label}
                trailing={null}
                onPress={() => choose(item)}
              />
            ))}
          </Box>
        </Dialog>
      )}
      {offered.find((item) => item.label === chosen)?.dialog?.(() => setChosen(undefined))}
    </>
  );
  return { open: () => setOpen(true), dialogs };
}

/** A "…" button, and the actions that it offers. */
export function Menu({ label, title, items }: Props): ReactNode {
  const { open, dialogs } = useMenu(title, items);
  return (
    <>
      <IconButton label={label} kind="bare" icon={Ellipsis} onPress={open} />
      {dialogs}
    </>
  );
}
