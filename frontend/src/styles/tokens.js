// Colours that sit on the dark green of a hero card or a court, and so are alike in both themes.
const onGreen = {
  hero: '#123524',
  heroEnd: '#1B4A33',
  heroText: '#FBF8EE',
  heroMuted: '#B5CDBC',
  heroTile: 'rgba(255, 255, 255, 0.08)',
  heroLine: 'rgba(255, 255, 255, 0.12)',
  court: '#1C5A3C',
  courtLine: '#CFE0D3',
  ball: '#DCE95B',
  white: '#FFFFFF',
  scrim: 'rgba(6, 14, 10, 0.6)',
};

export const PALETTES = {
  light: {
    ...onGreen,
    page: '#F6F1E4',
    card: '#FFFDF7',
    line: '#E2DAC6',
    text: '#17241D',
    muted: '#566259',
    action: '#1C5A3C',
    onAction: '#FFFFFF',
    highlight: '#E4EFDF',
    gain: '#1C6B42',
    loss: '#A63E1E',
    lossFill: '#FBE9E0',
    notice: '#7A5200',
    noticeFill: '#F8E9BF',
    skyTop: '#F3D99B',
    skyBottom: '#FAF0D2',
  },
  dark: {
    ...onGreen,
    page: '#0D1712',
    card: '#17251E',
    line: '#27392F',
    text: '#F1EEE2',
    muted: '#A3B3A8',
    action: '#DCE95B',
    onAction: '#0D1712',
    highlight: '#293724',
    gain: '#7FD6A0',
    loss: '#F2A07F',
    lossFill: '#3B2018',
    notice: '#F3D27A',
    noticeFill: '#3A2F10',
    skyTop: '#14263A',
    skyBottom: '#6B5A4E',
  },
};

/** Each has a contrast of at least 4.5 with white. */
export const AVATAR_COLOURS = [
  '#2E6B4F',
  '#A8492A',
  '#3D5A8A',
  '#7A5616',
  '#6B4783',
  '#27676F',
  '#58644B',
  '#93385B',
];

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 12, card: 16, hero: 18, round: 999 };
export const TOUCH = 44;
export const TITLE_FONT = 'Fraunces-SemiBold';

/** Keeps content to one centred column on a wide screen. */
export const COLUMN = { width: '100%', maxWidth: 560, alignSelf: 'center' };
