import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button.tsx';
import { Empty } from './empty.tsx';
import type { ChoiceProps } from './segmented.tsx';
import { Select } from './select.tsx';

/** A choice that narrows a list. `any` names the choice of none. */
export function Filter<Value>({
  any,
  options,
  ...props
}: ChoiceProps<Value | undefined> & { any: string }): ReactNode {
  return <Select {...props} options={[{ value: undefined, label: any }, ...options]} />;
}

export function NoMatch({ title, onClear }: { title: string; onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Empty icon={SearchX} tone="neutral" title={title}>
      <Button label={t('programs.clearFilters')} onPress={onClear} />
    </Empty>
  );
}
