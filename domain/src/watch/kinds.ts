export const watchKinds = {};
