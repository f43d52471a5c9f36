export const timelineKinds = {};
