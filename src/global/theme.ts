import type { TextStyle, ViewStyle } from 'react-native'

export const colors = {
  primary: '#111111',
  textSecondary: '#666666',
  background: '#F8F8F8',
  surface: '#FFFFFF',
  fill: '#F0F0F0',
  border: '#E4E4E4',
  controlBorder: '#8C8C8C',
  accent: '#B5451F',
  accentBright: '#E2703F',
  success: '#1F7A3A',
  successFill: '#E4F3E8',
  warning: '#8A5A00',
  warningFill: '#FFF3D6',
  danger: '#C01818',
  dangerFill: '#FBE9E9',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#BBBBBB',
  onPrimaryBorder: '#666666',
  onPrimaryFill: '#2B2B2B',
  onPrimaryDanger: '#FF9C8F',
  scrim: 'rgba(17, 17, 17, 0.6)',
  transparent: 'transparent',
} as const

export type ColorName = keyof typeof colors

export const fonts = {
  heading: 'Montserrat-Bold',
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
  italic: 'Roboto-Italic',
} as const

export const typography = {
  display: { fontFamily: fonts.heading, fontSize: 26, lineHeight: 32 },
  header: {
    fontFamily: fonts.heading,
    fontSize: 20,
    letterSpacing: 0.5,
    lineHeight: 26,
    textTransform: 'uppercase',
  },
  heading: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: fonts.heading, fontSize: 16, lineHeight: 21 },
  titleSmall: { fontFamily: fonts.heading, fontSize: 14, lineHeight: 20 },
  label: {
    fontFamily: fonts.heading,
    fontSize: 11,
    letterSpacing: 1.2,
    lineHeight: 16,
    textTransform: 'uppercase',
  },
  tag: { fontFamily: fonts.heading, fontSize: 11, lineHeight: 16 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 16 },
  button: { fontFamily: fonts.bold, fontSize: 16, letterSpacing: 0.3, lineHeight: 22 },
  buttonSmall: { fontFamily: fonts.bold, fontSize: 14, letterSpacing: 0.3, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const

export const radius = { control: 3, card: 8, ticket: 12, sheet: 20, round: 999 } as const

export const sizes = {
  avatar: 48,
  button: 52,
  icon: 24,
  iconSmall: 16,
  iconStroke: 1.75,
  titleRow: 60,
  touchTarget: 44,
} as const

export const separator = {
  borderBottomColor: colors.border,
  borderBottomWidth: 1,
} as const satisfies ViewStyle

/** A full-width list row. It wraps, so that a `RowContent` can take a line of its own. */
export const listRow = {
  ...separator,
  alignContent: 'center',
  alignItems: 'center',
  flexDirection: 'row',
  flexWrap: 'wrap',
  gap: spacing.md,
  paddingHorizontal: spacing.gutter,
  paddingVertical: spacing.lg,
} as const satisfies ViewStyle

export const outlinedCard = {
  backgroundColor: colors.surface,
  borderColor: colors.border,
  borderRadius: radius.card,
  borderWidth: 1,
  padding: spacing.lg,
} as const satisfies ViewStyle

/** Largest font scale of text in bars and fixed-size controls. Body text has no limit. */
export const COMPACT_FONT_SCALE = 1.3

/** Largest font scale of headings, buttons, tags and banners, at which a long word fits a line. */
export const HEADING_FONT_SCALE = 1.5

/** Foreground and background colors of tags, banners and toasts. */
export const tones = {
  neutral: { foreground: 'primary', background: 'fill' },
  muted: { foreground: 'textSecondary', background: 'fill' },
  accent: { foreground: 'onPrimary', background: 'accent' },
  success: { foreground: 'success', background: 'successFill' },
  warning: { foreground: 'warning', background: 'warningFill' },
  danger: { foreground: 'danger', background: 'dangerFill' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>

export type Tone = keyof typeof tones
