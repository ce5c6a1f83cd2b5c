/** For `.catch`: the one expected Firebase error gives undefined, and any other is thrown on. */
export const ignoreCode =
  (code: string | number) =>
  (error: unknown): undefined => {
    if (error instanceof Error && 'code' in error && error.code === code) return undefined;
    throw error;
  };
