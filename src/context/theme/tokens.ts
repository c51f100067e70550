/** A 4 dp grid; `large` is the screen margin. */
export const SPACING = {
  hairline: 2,
  tiny: 4,
  small: 8,
  medium: 12,
  large: 16,
  extraLarge: 24,
  huge: 32,
};

export const RADII = { result: 20, card: 16, field: 12, chip: 10, badge: 6, round: 999 };

export const SIZES = {
  touchTarget: 48,
  control: 40,
  compactControl: 36,
  row: 56,
  tabBar: 64,
  icon: 24,
  smallIcon: 20,
  tinyIcon: 16,
  tabIcon: 22,
  largeIcon: 32,
  marker: 10,
  border: 1,
  focusBorder: 2,
  /** Screens are a centred column of at most this width on a tablet. */
  column: 640,
};

export const CHART_SIZES = {
  plotHeight: 112,
  lineWidth: 2.5,
  markerRadius: 5.5,
  /** Keeps labels and the chart's edge clear of the marker. */
  markerClearance: 7,
};

/** Extends a control of height `SIZES.control` to the touch target. */
export const CONTROL_HIT_SLOP = (SIZES.touchTarget - SIZES.control) / 2;

export const MOTION_DURATION_MS = 180;

export const DISABLED_OPACITY = 0.45;

/** PostScript names, which both platforms resolve. All four have tabular figures by default. */
export const FONTS = {
  regular: 'IBMPlexSans-Regular',
  medium: 'IBMPlexSans-Medium',
  semiBold: 'IBMPlexSans-SemiBold',
  serif: 'SourceSerif4-SemiBold',
};

export const TYPOGRAPHY = {
  headline: { fontFamily: FONTS.serif, fontSize: 40, lineHeight: 48 },
  display: { fontFamily: FONTS.serif, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: FONTS.serif, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: FONTS.serif, fontSize: 21, lineHeight: 28 },
  subheading: { fontFamily: FONTS.serif, fontSize: 18, lineHeight: 24 },
  largeField: { fontFamily: FONTS.semiBold, fontSize: 21, lineHeight: 28 },
  field: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 16 },
  tab: { fontFamily: FONTS.medium, fontSize: 10, lineHeight: 14 },
  tabBadge: { fontFamily: FONTS.semiBold, fontSize: 8, lineHeight: 10 },
};

export type TextVariant = keyof typeof TYPOGRAPHY;
