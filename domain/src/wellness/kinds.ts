export const wellnessKinds = {};
