import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const RADIUS = {
  header: 28,
  sheet: 26,
  card: 18,
  button: 16,
  input: 14,
  tile: 13,
};

export const SIZE = {
  screenPadding: 16,
  button: 54,
  iconTile: 42,
  touchTarget: 48,
  // A tab screen extends this far under the tab bar's rounded corners.
  tabBarOverlap: 22,
  // Bottom padding that keeps a tab screen's content clear of the raised tab indicator.
  tabBarClearance: 44,
};

const SHARED_COLORS = {
  onHeader: '#FFFFFF',
  onHeaderVariant: '#CBD6FF',
  onHeaderError: '#FFABA4',
  headerCircle: 'rgba(255, 255, 255, 0.06)',
  headerOverlay: 'rgba(255, 255, 255, 0.1)',
  headerTrack: 'rgba(255, 255, 255, 0.18)',
  accent: '#B9F250',
  onAccent: '#06195A',
  danger: '#C0271F',
  onDanger: '#FFFFFF',
  onSolid: '#FFFFFF',
  budgetWarning: '#FFC53D',
  budgetExhausted: '#FF5C50',
  route: '#2E6BFF',
};

// `text` is legible on `container` and on every surface; `solid` carries `colors.onSolid`.
const LIGHT_TONES = {
  primary: { text: '#0A2885', container: '#E3EAFF', solid: '#0A2885' },
  success: { text: '#08603A', container: '#DFF6E9', solid: '#08603A' },
  warning: { text: '#7A4E00', container: '#FFF0CC', solid: '#7A4E00' },
  error: { text: '#A81D17', container: '#FFE2E0', solid: '#A81D17' },
  neutral: { text: '#4A5375', container: '#E8EBF5', solid: '#667092' },
  fuel: { text: '#B8430B', container: '#FFEDE0', solid: '#B8430B' },
  charge: { text: '#0A7547', container: '#DFF6E9', solid: '#0A7547' },
  park: { text: '#1B55CF', container: '#E1EBFF', solid: '#1B55CF' },
  garage: { text: '#6538C9', container: '#EDE6FF', solid: '#6538C9' },
  wash: { text: '#08718A', container: '#DCF4F9', solid: '#08718A' },
  expense: { text: '#A1266F', container: '#FCE4F1', solid: '#A1266F' },
};

const DARK_TONES = {
  primary: { text: '#C9D6FF', container: '#1F2D63', solid: '#2B44A8' },
  success: { text: '#84E3B2', container: '#0F3A2C', solid: '#08603A' },
  warning: { text: '#FFD77A', container: '#3D2F10', solid: '#7A4E00' },
  error: { text: '#FFABA4', container: '#4A1C22', solid: '#A81D17' },
  neutral: { text: '#C0C7E2', container: '#28314F', solid: '#4A5375' },
  fuel: { text: '#FFB588', container: '#45240F', solid: '#B8430B' },
  charge: { text: '#84E3B2', container: '#0F3A2C', solid: '#0A7547' },
  park: { text: '#A5C1FF', container: '#172F66', solid: '#1B55CF' },
  garage: { text: '#CBB6FF', container: '#30205F', solid: '#6538C9' },
  wash: { text: '#84DAEE', container: '#0D3745', solid: '#08718A' },
  expense: { text: '#FBA9D7', container: '#491838', solid: '#A1266F' },
};

const LIGHT_COLORS = {
  primary: '#0A2885',
  onPrimary: '#FFFFFF',
  header: '#0A2885',
  background: '#F4F6FC',
  surface: '#FFFFFF',
  surfaceSelected: '#F1F4FF',
  onSurface: '#0B1533',
  onSurfaceVariant: '#566084',
  inverseSurface: '#0B1533',
  inverseOnSurface: '#FFFFFF',
  outline: '#828BAE',
  outlineVariant: '#E3E7F3',
  handle: '#C5CBE0',
  skeleton: '#E3E7F3',
  backdrop: 'rgba(9, 15, 36, 0.55)',
};

const DARK_COLORS = {
  primary: '#AFC2FF',
  onPrimary: '#06195A',
  header: '#10236B',
  background: '#090F24',
  surface: '#141C38',
  surfaceSelected: '#1A2550',
  onSurface: '#EEF1FF',
  onSurfaceVariant: '#A3ACCF',
  inverseSurface: '#EEF1FF',
  inverseOnSurface: '#0B1533',
  outline: '#66719D',
  outlineVariant: '#252F52',
  handle: '#414C78',
  skeleton: '#252F52',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

const LIGHT_SHADOWS = {
  card: '0 2px 8px rgba(6, 12, 40, 0.06)',
  floating: '0 4px 14px rgba(6, 12, 40, 0.18)',
  sheet: '0 -3px 14px rgba(6, 12, 40, 0.1)',
};

// A shadow does not show on a dark surface, so a line marks the edge.
const DARK_SHADOWS = {
  ...LIGHT_SHADOWS,
  sheet: `0 -1px 0 ${DARK_COLORS.outlineVariant}`,
};

const createFont = (fontSize, lineHeight, fontWeight, letterSpacing = 0) => ({
  fontFamily: MD3LightTheme.fonts.default.fontFamily,
  fontSize,
  lineHeight,
  fontWeight,
  letterSpacing,
});

const FONTS = {
  hero: createFont(60, 68, '700', -1.5),
  display: createFont(44, 52, '700', -1),
  figure: createFont(32, 39, '700', -0.6),
  title: createFont(26, 32, '700', -0.4),
  heading: createFont(21, 27, '700', -0.3),
  subheading: createFont(18, 24, '700', -0.2),
  label: createFont(16, 21, '600'),
  input: createFont(16, 21, '400'),
  body: createFont(15, 21, '400'),
  bodyStrong: createFont(15, 21, '600'),
  caption: createFont(13, 18, '400'),
  captionStrong: createFont(13, 18, '600'),
  badge: createFont(12, 16, '600'),
};

const createTheme = (paperTheme, colors, tones) => ({
  ...paperTheme,
  colors: {
    ...paperTheme.colors,
    ...SHARED_COLORS,
    ...colors,
    primaryContainer: tones.primary.container,
    onPrimaryContainer: tones.primary.text,
    success: tones.success.text,
    warning: tones.warning.text,
    error: tones.error.text,
  },
  fonts: { ...paperTheme.fonts, ...FONTS },
  shadows: paperTheme.dark ? DARK_SHADOWS : LIGHT_SHADOWS,
  tones,
});

export const lightTheme = createTheme(MD3LightTheme, LIGHT_COLORS, LIGHT_TONES);
export const darkTheme = createTheme(MD3DarkTheme, DARK_COLORS, DARK_TONES);
