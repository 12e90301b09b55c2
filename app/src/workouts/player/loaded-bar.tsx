import type { ReactNode } from 'react';
import { Box } from '../../ui/elements';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { makeStyles } from '../../ui/theme.ts';
import { useAmounts } from '../../units/use-amounts.ts';

const HEIGHTS = { least: 36, full: 120 };
const FULL_SIZE_KG = 20;

const useStyles = makeStyles((colors) => ({
  drawing: { minHeight: HEIGHTS.full, justifyContent: 'center' },
  piece: { borderRadius: 6, alignItems: 'center', justifyContent: 'center' },
  bar: { width: 72, height: 22, backgroundColor: colors.line },
  tip: { width: 20, height: 22, backgroundColor: colors.line },
  plate: { minWidth: 30, paddingHorizontal: 3, backgroundColor: colors.accent },
}));

function heightOf(plateKg: number): number {
  return Math.max(HEIGHTS.least, HEIGHTS.full * Math.min(1, Math.cbrt(plateKg / FULL_SIZE_KG)));
}

/** One end of a bar, with its plates. */
export function LoadedBar({ barKg, platesKg }: { barKg: number; platesKg: number[] }): ReactNode {
  const styles = useStyles();
  const amounts = useAmounts();
  return (
    <Row aria-hidden wrap gap={2} style={styles.drawing}>
      <Box style={[styles.piece, styles.bar]}>
        <Text variant="tag">{amounts.full(barKg, 'weight')}</Text>
      </Box>
      {platesKg.map((kg, index) => (
        <Box key={index} style={[styles.piece, styles.plate, { height: heightOf(kg) }]}>
          <Text variant="tag" color="onAccent">
            {amounts.bare(kg, 'weight')}
          </Text>
        </Box>
      ))}
      <Box style={[styles.piece, styles.tip]} />
    </Row>
  );
}
