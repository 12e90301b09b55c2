import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from './elements';
import { Icon } from './icon.tsx';
import { Input, type InputProps } from './input.tsx';

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  input: { paddingLeft: 38 },
});

export function SearchField(props: InputProps): ReactNode {
  return (
    <Box style={styles.frame}>
      <Input
        role="searchbox"
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      <Box style={styles.icon}>
        <Icon glyph={Search} color="muted" size={18} />
      </Box>
    </Box>
  );
}
