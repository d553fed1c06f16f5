import type { ThemeName } from '../domain/records';

const light = {
  page: '#F8F9FC',
  card: '#FFFFFF',
  /** Hairlines, and the empty part of a bar. */
  border: '#E5E5EA',
  /** The edge of a control. */
  outline: '#868A9C',
  text: '#1C1F2A',
  muted: '#585E70',

  header: '#1A2151',
  headerControl: '#343B6B',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C5C9E0',
  /** Bars and hearts on the header. */
  headerAccent: '#94C23C',

  primary: '#1A2151',
  onPrimary: '#FFFFFF',
  /** Decoration only: too pale for text or icons. */
  accent: '#94C23C',
  accentSoft: '#DFFFA0',

  correct: '#17692F',
  correctSoft: '#E4F6E8',
  wrong: '#B71C1C',
  wrongSoft: '#FDE8E7',
  warning: '#8A5700',
  scrim: '#0D112B99',
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;

export const palettes: Record<ThemeName, Palette> = {
  light,
  dark: {
    page: '#0D112B',
    card: '#191E3D',
    border: '#323963',
    outline: '#7A81AB',
    text: '#F1F2F8',
    muted: '#B0B5D0',
    header: '#232B62',
    headerControl: '#3B447F',
    onHeader: '#FFFFFF',
    onHeaderMuted: '#C5C9E0',
    headerAccent: '#B4E05A',
    primary: '#B4E05A',
    onPrimary: '#0D112B',
    accent: '#94C23C',
    accentSoft: '#2B3A2E',
    correct: '#6FDC8F',
    correctSoft: '#14352B',
    wrong: '#FF9A92',
    wrongSoft: '#43202E',
    warning: '#F5C451',
    scrim: '#000000B3',
  },
  yellow: {
    ...light,
    page: '#FFFBEA',
    border: '#EDE4C0',
    outline: '#91865A',
    text: '#262008',
    muted: '#655B35',
    header: '#FFD43B',
    headerControl: '#FFE791',
    onHeader: '#2B2300',
    onHeaderMuted: '#54460A',
    headerAccent: '#2B2300',
    primary: '#3D3200',
    onPrimary: '#FFE46B',
    accent: '#EDB900',
    accentSoft: '#FFF1B3',
  },
  // Pink leans to plum and Orange to brown, so that no control looks like a wrong answer.
  pink: {
    ...light,
    page: '#FDF5FB',
    border: '#EEDCEA',
    outline: '#9C7F96',
    text: '#2B1626',
    muted: '#6C5166',
    header: '#F9A8D9',
    headerControl: '#FCD0EB',
    onHeader: '#3B0A31',
    onHeaderMuted: '#5E2050',
    headerAccent: '#5F1554',
    primary: '#6E1A62',
    onPrimary: '#FFFFFF',
    accent: '#E879C6',
    accentSoft: '#F8E0F6',
  },
  blue: {
    ...light,
    page: '#F1F7FE',
    border: '#D8E4F3',
    outline: '#72889F',
    text: '#10223A',
    muted: '#495E78',
    header: '#0B57C2',
    headerControl: '#08439A',
    onHeaderMuted: '#DCEBFF',
    headerAccent: '#8FE0FF',
    primary: '#0B57C2',
    accent: '#3FA9F5',
    accentSoft: '#DAEDFF',
  },
  orange: {
    ...light,
    page: '#FFF8F0',
    border: '#F0E1CF',
    outline: '#9A836B',
    text: '#2A1B0D',
    muted: '#6A5540',
    header: '#FF9F2E',
    headerControl: '#FFC27A',
    onHeader: '#2E1700',
    onHeaderMuted: '#4D2A04',
    headerAccent: '#2E1700',
    primary: '#4D2A04',
    onPrimary: '#FFE2BD',
    accent: '#FF9F2E',
    accentSoft: '#FFE9C7',
  },
};

export const statusBarStyleOf = (
  palette: Palette,
): 'light-content' | 'dark-content' =>
  palette.onHeader === light.onHeader ? 'light-content' : 'dark-content';
