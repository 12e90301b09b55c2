import { makeStyles, RADIUS, TARGET } from '../../ui/theme.ts';

/** The columns of the table of sets, which its headings and cells share. */
export const useSetStyles = makeStyles((colors) => ({
  row: { paddingRight: 8, paddingVertical: 4 },
  doneRow: { backgroundColor: colors.accentSoft },
  // On the tick's corner, since a small phone has no column to spare.
  trophy: {
    position: 'absolute',
    top: -4,
    right: -6,
    zIndex: 1,
    padding: 4,
    borderRadius: RADIUS.control,
    backgroundColor: colors.goldSoft,
    pointerEvents: 'none',
  },
  under: { paddingLeft: 16 },
  narrow: { width: TARGET },
  weightKg: { width: 62 },
  reps: { width: TARGET },
  seconds: { width: 64 },
  distanceMeters: { width: 64 },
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
