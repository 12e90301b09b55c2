import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button.tsx';
import { ChooseOne } from './chips.tsx';
import { Dialog } from './dialog.tsx';
import type { ChoiceProps } from './segmented.tsx';

/** One choice that takes little room: a button that names it, and opens the rest. */
export function Select<Value>({
  onChange,
  showsLabel,
  ...props
}: ChoiceProps<Value> & { showsLabel?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const chosen = props.options.find(({ value }) => value === props.value)?.label ?? props.label;
  const name = t('app.labelled', { label: props.label, value: chosen });
  return (
    <>
      <Button
        label={showsLabel ? name : chosen}
        name={name}
        icon={ChevronDown}
        grow
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={props.label} onClose={() => setOpen(false)}>
          <ChooseOne
            {...props}
            onChange={(value) => {
              setOpen(false);
              onChange(value);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
