import {Platform, type TextStyle} from 'react-native';

export const typography = {
  headline: {
    fontFamily: Platform.select({ios: 'Georgia', default: 'serif'}),
    fontSize: 34,
    lineHeight: 40,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  score: {fontSize: 48, lineHeight: 54, fontWeight: '800'},
  tabTitle: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '800',
    letterSpacing: -0.5,
  },
  detailTitle: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '800',
    letterSpacing: -0.4,
  },
  heading: {
    fontSize: 20,
    lineHeight: 25,
    fontWeight: '800',
    letterSpacing: -0.2,
  },
  sheetTitle: {fontSize: 17, lineHeight: 22, fontWeight: '700'},
  lead: {fontSize: 16, lineHeight: 23},
  rowTitle: {fontSize: 15, lineHeight: 20, fontWeight: '700'},
  body: {fontSize: 14, lineHeight: 20},
  bodyStrong: {fontSize: 14, lineHeight: 20, fontWeight: '700'},
  secondary: {fontSize: 13, lineHeight: 18},
  label: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  caption: {fontSize: 12, lineHeight: 16},
  captionStrong: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
  sectionLabel: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tabLabel: {fontSize: 11, lineHeight: 14, fontWeight: '700'},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
