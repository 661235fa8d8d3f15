/** The colour tokens of the app, the map, the documents, the emails and the customer page. */
export const LIGHT_PALETTE = {
  background: '#FFFFFF',
  surface: '#F5F7F7',
  /** Cards and sheets, which are lighter than the background in the dark theme. */
  card: '#FFFFFF',
  /** Neutral chips, tracks, skeletons and disabled controls. */
  neutralContainer: '#ECF0F0',
  border: '#DFE3E3',
  /** The outline of an input, at 3:1 against the background. */
  borderStrong: '#868F91',
  textPrimary: '#11181C',
  textSecondary: '#5A6168',
  primary: '#00655D',
  /** Text on a solid `primary`, `success`, `warning`, `danger`, `info` or `textPrimary` fill. */
  onSolid: '#FFFFFF',
  primaryContainer: '#E3FAF7',
  gradientStart: '#00857A',
  gradientEnd: '#00655D',
  onGradient: '#FFFFFF',
  /** For routes and progress, never for text. */
  accent: '#09B8A9',
  success: '#11702B',
  successContainer: '#E7F7EA',
  warning: '#875300',
  warningContainer: '#FFF3DC',
  danger: '#B80909',
  dangerContainer: '#FFEDED',
  info: '#1530CD',
  infoContainer: '#EEF0FF',
  shadow: '#0B1F1C29',
  scrim: '#00000099',
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#0E1514',
  surface: '#18211F',
  card: '#18211F',
  neutralContainer: '#25302E',
  border: '#2B3735',
  borderStrong: '#667472',
  textPrimary: '#F2F6F5',
  textSecondary: '#A3AFAD',
  primary: '#3FE9DB',
  onSolid: '#0E1514',
  primaryContainer: '#12332F',
  accent: '#26DDCE',
  success: '#7BDC94',
  successContainer: '#14301B',
  warning: '#F5C169',
  warningContainer: '#382A0E',
  danger: '#FF9C94',
  dangerContainer: '#3D1715',
  info: '#A9B6FF',
  infoContainer: '#1C2347',
  shadow: '#00000080',
};
