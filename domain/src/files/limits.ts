export const MAX_FILE_MB = 32;
export const MAX_FILE_BYTES = MAX_FILE_MB * 2 ** 20;
/** Rows of a table, or values of one signal. */
export const MAX_ROWS = 500_000;
