export const sampleKinds = {};
