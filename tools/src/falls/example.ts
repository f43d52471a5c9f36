/** One impact to learn from. */
export type Example = { inputs: number[]; fall: boolean };

export const probabilityOf = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));

/** Four decimals keep the shipped model small and change no verdict that matters. */
export const rounded = (value: number): number => Math.round(value * 1e4) / 1e4;
