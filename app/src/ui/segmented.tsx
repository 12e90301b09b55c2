import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Option } from './chips.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { makeStyles, RADIUS, TARGET } from './theme.ts';
import { Touchable } from './touchable.tsx';

const useStyles = makeStyles((colors) => ({
  track: { flexGrow: 0, flexShrink: 0, borderRadius: RADIUS.control, backgroundColor: colors.fill },
  content: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    minHeight: TARGET,
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
    borderWidth: 3,
    borderColor: colors.fill,
    flexDirection: 'row',
    gap: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.card },
}));

export interface ChoiceProps<Value> {
  label: string;
  options: readonly (Option<Value> & { badge?: ReactNode })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the sections of one screen. It scrolls sideways when they do not fit. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.track}
      contentContainerStyle={styles.content}
    >
      <Row gap={0} role="tablist" aria-label={label} style={styles.content}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <Text variant="tag" color={isSelected ? 'text' : 'muted'}>
                {option.label}
              </Text>
              {option.badge}
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}
