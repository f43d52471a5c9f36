export const wellness = {} as const;
