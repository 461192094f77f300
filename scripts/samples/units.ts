export const SAMPLE_RATE = 32000;

export const gainOf = (db: number): number => 10 ** (db / 20);
