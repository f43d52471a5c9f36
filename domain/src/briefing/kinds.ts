export const briefingKinds = {};
