import { makeStyles, RADIUS, TARGET } from '../../ui/theme.ts';

/** The columns of the table of sets, which its headings and cells share. */
export const useSetStyles = makeStyles((colors) => ({
  row: { paddingLeft: 4, paddingRight: 12, paddingVertical: 4 },
  doneRow: { backgroundColor: colors.accentSoft },
  past: { flexShrink: 1 },
  under: { paddingLeft: 12 },
  narrow: { width: TARGET },
  wide: { width: 64 },
  square: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.fill },
  ticked: { backgroundColor: colors.accent },
  clear: { backgroundColor: 'transparent' },
  input: {
    paddingHorizontal: 2,
    borderColor: 'transparent',
    textAlign: 'center',
    fontSize: 17,
    fontWeight: '600',
  },
  foot: { paddingVertical: 4, justifyContent: 'space-between' },
}));
