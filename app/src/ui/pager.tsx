import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { IconButton } from './button.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';

interface Props {
  title: string;
  earlier: string;
  later: string;
  isEarliest?: boolean;
  isLatest?: boolean;
  onStep: (step: -1 | 1) => void;
}

/** Names a week or a month, between the buttons that step through them. */
export function Pager({ title, earlier, later, isEarliest, isLatest, onStep }: Props): ReactNode {
  return (
    <Row>
      <IconButton
        label={earlier}
        kind="bare"
        icon={ChevronLeft}
        disabled={isEarliest}
        onPress={() => onStep(-1)}
      />
      <Text variant="label" level={2} grow centered aria-live="polite">
        {title}
      </Text>
      <IconButton
        label={later}
        kind="bare"
        icon={ChevronRight}
        disabled={isLatest}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
