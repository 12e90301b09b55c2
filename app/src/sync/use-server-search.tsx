import { type ReactNode, useState } from 'react';
import { SearchField } from '../ui/search-field.tsx';
import { useSettled } from '../ui/use-settled.ts';

const PAUSE_MS = 200;

/** A search box whose query changes only when typing pauses, since each is a request. */
export function useServerSearch(label: string): { field: ReactNode; query: string } {
  const [typed, setTyped] = useState('');
  return {
    field: <SearchField label={label} value={typed} maxLength={100} onChangeText={setTyped} />,
    query: useSettled(typed.trim(), PAUSE_MS),
  };
}
