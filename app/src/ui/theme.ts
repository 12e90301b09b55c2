import { mapValues, memoize } from 'es-toolkit';
import { createContext, use } from 'react';
import {
  type ImageStyle,
  Platform,
  StyleSheet,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

const light = {
  background: '#F5F6F4',
  card: '#FFFFFF',
  fill: '#ECEFEC',
  line: '#E1E5E1',
  outline: '#838E88',
  text: '#121815',
  muted: '#5B6660',
  accent: '#0B7A55',
  onAccent: '#FFFFFF',
  accentSoft: '#E1F3EA',
  gold: '#8F5A00',
  goldSoft: '#FCF0D6',
  red: '#B93425',
  redSoft: '#FBE7E3',
  blue: '#2563C4',
  scrim: '#0D110F99',
  /** The backdrop of the bundled clips, which is light in both themes. */
  stage: '#F3F4F7',
};

export type Colors = typeof light;
export type Color = keyof Colors;

const dark: Colors = {
  background: '#0D110F',
  card: '#171D1A',
  fill: '#222A26',
  line: '#2A332E',
  outline: '#6C7A72',
  text: '#EEF3F0',
  muted: '#9AA8A0',
  accent: '#4ADE9E',
  onAccent: '#06231A',
  accentSoft: '#15352A',
  gold: '#F5BD4F',
  goldSoft: '#382C12',
  red: '#FF8A7A',
  redSoft: '#3B1D19',
  blue: '#7DB1FF',
  scrim: '#000000B3',
  stage: light.stage,
};

/** A colour for text and icons, with the surface that goes behind it. */
export const TONES = {
  neutral: { ink: 'muted', surface: 'fill' },
  accent: { ink: 'accent', surface: 'accentSoft' },
  gold: { ink: 'gold', surface: 'goldSoft' },
  red: { ink: 'red', surface: 'redSoft' },
} as const satisfies Record<string, { ink: Color; surface: Color }>;

export type Tone = keyof typeof TONES;

/** Badges are bronze, silver, gold and then emerald, in both themes. */
export const METALS = [
  { shine: '#F7C9A0', shade: '#A35A26', face: '#4A250D' },
  { shine: '#E9EEF3', shade: '#7D8A97', face: '#27313B' },
  { shine: '#FFE491', shade: '#C4860E', face: '#4B3200' },
  { shine: '#A8F5D4', shade: '#0E9467', face: '#06352A' },
];

/** Light in both themes, since posters are printed on them, but in no channel lighter than the stage. */
export const COVERS = {
  blue: { surface: '#CBDDF7', ink: '#1F4585' },
  violet: { surface: '#DFD5F7', ink: '#4D3391' },
  orange: { surface: '#F3D5BF', ink: '#8A3B0C' },
  yellow: { surface: '#F3E6B0', ink: '#6B5200' },
  pink: { surface: '#F3D5E2', ink: '#8C2651' },
  green: { surface: '#CDEFDB', ink: '#0B5C40' },
};

export const RADIUS = { card: 16, control: 12, round: 999 };
/** The least size of anything that can be tapped. */
export const TARGET = 44;
/** Keeps a toast clear of the buttons at each end of a phone's header. */
export const TOAST_MARGIN = 52;

/** Phones use their own typeface. */
export const FONT_FAMILY = Platform.select({
  web: 'Inter, "Inter Extended", system-ui, sans-serif',
});

/** Contexts, because nearly every element reads them, and each would otherwise listen to the system. */
export const SchemeContext = createContext<'light' | 'dark'>('light');
export const WideContext = createContext(false);

export function useScheme(): 'light' | 'dark' {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return useScheme() === 'dark' ? dark : light;
}

/** In a wide window the tabs become a sidebar, and lists sit beside their detail. */
export function useIsWide(): boolean {
  return use(WideContext);
}

/** Makes a hook that gives these styles in the current theme. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheetIn = memoize((colors: Colors) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheetIn(useColors());
  };
}

/** A style from a sheet is a ready class name on the web. An inline one is worked out on each render. */
export const useSurfaces = makeStyles((colors) =>
  mapValues(colors, (backgroundColor) => ({ backgroundColor })),
);
