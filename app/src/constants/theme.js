// Every colour, size and typeface of the app. LOOK.md says what each is for.

export const PALETTES = {
  light: {
    gradient: ['#FFD6DD', '#ECEAFB', '#D9F5DC'],
    card: '#FFFFFF',
    well: '#F4F6FB',
    ink: '#2E3A59',
    muted: '#4B5563',
    divider: '#E4E9F2',
    border: '#7A869F',
    onFill: '#FFFFFF',
    scrim: '#10192B80',
    blue: '#1F66B8',
    rose: '#B8324F',
    amber: '#9C4E00',
    green: '#2A7430',
    violet: '#5B4BB7',
    teal: '#0B6F7A',
    red: '#C62828',
    chart: { amber: '#F0B66F', green: '#8FD19A', violet: '#B7ACF5' },
    tint: {
      muted: '#F4F6FB',
      blue: '#E6F0FC',
      rose: '#FFE9ED',
      amber: '#FFF0DC',
      green: '#E5F5E7',
      violet: '#EEEBFC',
      teal: '#DFF4F6',
      red: '#FFEBEE',
    },
  },
  dark: {
    gradient: ['#2A1C27', '#191B2E', '#14241F'],
    card: '#252A3D',
    well: '#1C2031',
    ink: '#E8EAF3',
    muted: '#AEB5C8',
    divider: '#353B52',
    border: '#7A869F',
    onFill: '#10192B',
    scrim: '#000000A6',
    blue: '#8DBBF5',
    rose: '#F59FB0',
    amber: '#F0B66F',
    green: '#8FD19A',
    violet: '#B7ACF5',
    teal: '#7CCFD9',
    red: '#FF9C94',
    chart: { amber: '#C28D4B', green: '#5FA56C', violet: '#7568C9' },
    tint: {
      muted: '#1C2031',
      blue: '#243650',
      rose: '#472A36',
      amber: '#45341F',
      green: '#223D2C',
      violet: '#332F58',
      teal: '#1C3C44',
      red: '#4A2626',
    },
  },
};

export const FONT = { regular: 'MPLUSRounded1c_400Regular', bold: 'MPLUSRounded1c_700Bold' };

export const TYPE = {
  display: { fontSize: 36, lineHeight: 46, fontFamily: FONT.bold },
  figure: { fontSize: 24, lineHeight: 32, fontFamily: FONT.bold },
  title: { fontSize: 20, lineHeight: 28, fontFamily: FONT.bold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: FONT.regular },
  detail: { fontSize: 14, lineHeight: 20, fontFamily: FONT.regular },
  chip: { fontSize: 12, lineHeight: 16, fontFamily: FONT.regular },
  tab: { fontSize: 10, lineHeight: 14, fontFamily: FONT.regular },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const RADIUS = { card: 20, tile: 12, pill: 999 };
export const TARGET = { least: 44, usual: 48, care: 56 };
export const SHADOW = { boxShadow: '0 2px 6px rgba(16, 25, 43, 0.08)' };

/** In a wide window the app is one centred column. */
export const COLUMN = { width: '100%', maxWidth: 560, alignSelf: 'center' };
