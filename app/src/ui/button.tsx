import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Touchable } from './elements';
import { type Glyph, Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { type Color, RADIUS, TARGET, useColors, useSurfaces } from './theme.ts';

const KINDS = {
  primary: { ink: 'onAccent', surface: 'accent' },
  secondary: { ink: 'text', surface: 'fill' },
  danger: { ink: 'red', surface: 'redSoft' },
  plain: { ink: 'accent', surface: undefined },
  bare: { ink: 'text', surface: undefined },
  quiet: { ink: 'muted', surface: undefined },
} as const satisfies Record<string, { ink: Color; surface?: Color }>;

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  labelled: { paddingHorizontal: 16, paddingVertical: 8 },
  large: { minHeight: 50 },
  grow: { flexGrow: 1 },
});

interface Props {
  label: string;
  onPress: () => void;
  /** A fuller name for screen readers, where the label alone does not say what it acts on. */
  name?: string;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  /** Shows only the icon; the label remains its name. */
  iconOnly?: boolean;
  large?: boolean;
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Makes it a toggle, which is on or off. */
  pressed?: boolean;
}

export function Button({
  label,
  name = label,
  kind = 'secondary',
  icon,
  iconOnly,
  large,
  grow,
  busy,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  const surfaces = useSurfaces();
  const { ink, surface } = KINDS[kind];
  return (
    <Touchable
      role="button"
      aria-label={name}
      aria-busy={busy}
      aria-pressed={props.pressed}
      accessibilityState={{ selected: props.pressed }}
      disabled={props.disabled}
      onPress={() => !busy && props.onPress()}
      style={[
        styles.button,
        !iconOnly && styles.labelled,
        large && styles.large,
        grow && styles.grow,
        surface && surfaces[surface],
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} color={ink} size={iconOnly ? 22 : 18} />
      )}
      {!iconOnly && (
        <Text variant="label" color={ink} centered>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function IconButton(props: Props & { icon: Glyph }): ReactNode {
  return <Button kind="quiet" iconOnly {...props} />;
}
