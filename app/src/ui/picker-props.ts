export interface PickerProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`. */
  value: string;
  min?: string;
  max?: string;
  onChange: (value: string) => void;
}
