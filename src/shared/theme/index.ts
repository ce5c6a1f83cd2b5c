export * from './ThemeProvider';
export * from './tokens';
export * from './useInter';
export * from './useTheme';
