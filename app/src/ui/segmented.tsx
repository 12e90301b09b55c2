import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { Option } from './chips.tsx';
import { Touchable } from './elements';
import { Row } from './layout.tsx';
import { tabStop } from './tab-order';
import { Text } from './text.tsx';
import { makeStyles, RADIUS, TARGET, useIsWide } from './theme.ts';

/** How much of the track stays in sight before the selected section. */
const LEAD_IN = 130;

const useStyles = makeStyles((colors) => ({
  track: { flexGrow: 0, flexShrink: 0, borderRadius: RADIUS.control, backgroundColor: colors.fill },
  content: { flexGrow: 1 },
  // A mouse cannot scroll sideways.
  bounded: { flex: 1 },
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
  // So few fit across a phone, and share out whatever room is left.
  few: { paddingHorizontal: 2 },
  selected: { backgroundColor: colors.card },
}));

export interface ChoiceProps<Value> {
  label: string;
  options: readonly (Option<Value> & { badge?: ReactNode })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the sections of one screen. When they do not fit, a phone scrolls them and a desk wraps them. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const content = isWide ? styles.bounded : styles.content;
  const track = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const offset = offsets[options.find((option) => option.value === value)?.label ?? ''];
  useEffect(() => {
    if (offset !== undefined)
      track.current?.scrollTo({ x: Math.max(0, offset - LEAD_IN), animated: false });
  }, [offset]);
  return (
    <ScrollView
      ref={track}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.track}
      contentContainerStyle={content}
    >
      <Row gap={0} role="tablist" aria-label={label} wrap={isWide} style={content}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <View
              key={option.label}
              style={styles.content}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsets((known) => ({ ...known, [option.label]: layout.x }))
              }
            >
              <Touchable
                role="tab"
                aria-label={option.name}
                aria-selected={isSelected}
                {...tabStop(isSelected)}
                onPress={() => onChange(option.value)}
                style={[
                  styles.segment,
                  options.length <= 5 && styles.few,
                  isSelected && styles.selected,
                ]}
              >
                <Text variant="tag" color={isSelected ? 'text' : 'muted'}>
                  {option.label}
                </Text>
                {option.badge}
              </Touchable>
            </View>
          );
        })}
      </Row>
    </ScrollView>
  );
}
