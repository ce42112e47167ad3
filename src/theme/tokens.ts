const dark = {
  page: '#141318',
  card: '#201F26',
  raised: '#2C2A34',
  border: '#38363F',
  /** The edge of a field or switch, which has to be seen to be used. */
  outline: '#797585',
  /** The table that the sheets lie on. */
  desk: '#0D0C10',
  text: '#F5F4F8',
  textMuted: '#ADA9B8',
  accent: '#B39BFF',
  accentTint: '#332C4B',
  onAccent: '#1B1038',
  danger: '#FF9088',
  dangerTint: '#43272B',
  warning: '#F5BE5B',
  warningTint: '#3C3123',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export type Colors = typeof dark;

const light: Colors = {
  page: '#F6F5F8',
  card: '#FFFFFF',
  raised: '#EFEDF3',
  border: '#DDDAE4',
  outline: '#8B8797',
  desk: '#E4E2EA',
  text: '#17151D',
  textMuted: '#5B5768',
  accent: '#6D3FD6',
  accentTint: '#EEE7FD',
  onAccent: '#FFFFFF',
  danger: '#B9251C',
  dangerTint: '#FCE8E6',
  warning: '#845200',
  warningTint: '#FCF0D8',
  scrim: 'rgba(20, 19, 24, 0.5)',
};

export const palettes = { dark, light };

/** Drawn on or over paper, which is white in both themes. */
export const onPaper = {
  paper: '#FFFFFF',
  margin: '#BBB7C7',
  outline: '#6D3FD6',
  /** Keeps an outline visible over dark artwork. */
  halo: '#FFFFFFB3',
  bounds: '#797585',
  overlap: '#8B5CF64D',
  grid: '#0891B299',
  skipped: '#57536330',
  label: '#17151DE0',
  labelText: '#FFFFFF',
  trimmed: '#0D0C1099',
  stripeLight: '#D9D7DE',
  stripeDark: '#BDBAC5',
  leftOut: '#FFC247',
  stray: '#E0245E',
};

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  huge: 32,
};
export const radius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 };

/** The least that a finger can hit. */
export const TOUCH = 44;
export const CONTROL_HEIGHT = 48;

export const fonts = { regular: 'Inter-Regular', strong: 'Inter-SemiBold' };

const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const type = {
  display: face(fonts.strong, 24, 30),
  heading: face(fonts.strong, 20, 26),
  title: face(fonts.strong, 17, 22),
  strong: face(fonts.strong, 15, 20),
  body: face(fonts.regular, 15, 22),
  label: face(fonts.strong, 13, 18),
  detail: face(fonts.regular, 13, 18),
  tiny: face(fonts.strong, 11, 14),
};
