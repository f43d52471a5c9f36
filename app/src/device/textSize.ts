/** The part of the reader's text size that the platform leaves to us. Phones scale all text themselves. */
export const unappliedTextScale = 1;
