export const doseKinds = {};
