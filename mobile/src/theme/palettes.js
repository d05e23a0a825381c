const VIOLET_TO_BLUE = ['#7C3AED', '#2563EB'];

// Fills that carry white text, the same in both themes.
const fills = {
  onFill: '#FFFFFF',
  mainGradient: VIOLET_TO_BLUE,
  dangerFill: '#DC2626',
  scrim: 'rgba(2,6,23,0.72)',
  typeGradients: {
    feed: VIOLET_TO_BLUE,
    diaper: ['#0E7490', '#047857'],
    sleep: ['#4338CA', '#312E81'],
    other: ['#B45309', '#9A3412'],
  },
  members: {
    rose: '#BE185D',
    ocean: '#0369A1',
    forest: '#047857',
    amber: '#B45309',
    violet: '#6D28D9',
    slate: '#475569',
  },
  // A scanner needs dark on light, whatever the theme.
  qr: { ink: '#0F172A', paper: '#FFFFFF' },
};

/** `tones` are the colours of text and icons. Each keeps a contrast of 4.5 on every surface. */
export const PALETTES = {
  dark: {
    ...fills,
    scheme: 'dark',
    page: ['#0F172A', '#1E1040', '#0F172A'],
    card: '#1E293B',
    raised: '#273449',
    field: '#131C30',
    tinted: '#2E2363',
    bar: 'rgba(11,15,26,0.94)',
    hairline: 'rgba(255,255,255,0.08)',
    outline: 'rgba(255,255,255,0.24)',
    bands: {},
    glow: '0 6px 20px rgba(124,58,237,0.28)',
    lift: '0 8px 24px rgba(0,0,0,0.4)',
    tones: {
      text: '#FFFFFF',
      quiet: '#94A3B8',
      accent: '#B39DFB',
      danger: '#FCA5A5',
      warning: '#FBBF24',
      success: '#34D399',
      feed: '#B39DFB',
      diaper: '#2DD4BF',
      sleep: '#A5B4FC',
      other: '#FDBA74',
    },
  },
  light: {
    ...fills,
    scheme: 'light',
    page: ['#F8FAFC', '#F8FAFC', '#F8FAFC'],
    card: '#FFFFFF',
    raised: '#FFFFFF',
    field: '#F1F5F9',
    tinted: '#EFE9FE',
    bar: 'rgba(255,255,255,0.94)',
    hairline: 'rgba(15,23,42,0.08)',
    outline: 'rgba(15,23,42,0.24)',
    // A wash of these two dark tones would be grey.
    bands: { warning: '#FEF3C7', success: '#DCFCE7' },
    glow: '0 6px 18px rgba(124,58,237,0.2)',
    lift: '0 6px 22px rgba(15,23,42,0.16)',
    tones: {
      text: '#0F172A',
      quiet: '#556377',
      accent: '#7C3AED',
      danger: '#B91C1C',
      warning: '#92400E',
      success: '#047857',
      feed: '#7C3AED',
      diaper: '#0F766E',
      sleep: '#4338CA',
      other: '#9A3412',
    },
  },
};

/** The colour of text or an icon: one of `tones`, or 'onFill'. */
export const toneColour = (palette, tone) => palette.tones[tone] ?? palette[tone];

/** A tone at 14%, for the tile or band behind it. */
export const wash = (tone) => `${tone}24`;
