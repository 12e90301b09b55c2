import { printAsync } from 'expo-print';

/** In points. Without them, iOS prints to the paper's edge. */
const margins = { top: 36, right: 36, bottom: 36, left: 36 };

export function printPage(html: string): Promise<void> {
  return printAsync({ html, margins }).catch((error: { code?: string }) => {
    // On iOS, Cancel is an error.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
