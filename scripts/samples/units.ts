export const SAMPLE_RATE = 32000;

export const gainOf = (db: number): number => 10 ** (db / 20);
export const hzOf = (midi: number): number => 440 * 2 ** ((midi - 69) / 12);
