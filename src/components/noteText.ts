import { t } from "@/i18n";
import type { Neck } from "@/lib/instrument/instrument";

export const fretText = ({ capo }: Neck, fret: number): string =>
  t(capo > 0 ? "neck.fretFromCapo" : "neck.fret", { fret });
