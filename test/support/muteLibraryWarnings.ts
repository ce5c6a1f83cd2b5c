const LIBRARY_WARNING_PATTERNS = [
  // The stack navigator reads this API on import.
  /^InteractionManager has been deprecated/,
  // The test renderer has no node handles.
  /scrollable node handle id/,
  /Reduced motion setting is enabled on this device/,
];

const { warn } = console;
console.warn = (message, ...rest) => {
  if (!LIBRARY_WARNING_PATTERNS.some(pattern => pattern.test(message))) warn(message, ...rest);
};
