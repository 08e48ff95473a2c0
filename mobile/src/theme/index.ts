export * from './colors';
export * from './createThemedStyles';
export * from './fonts';
export * from './ThemeProvider';
export * from './tokens';
