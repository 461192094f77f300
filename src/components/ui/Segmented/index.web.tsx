import type { ReactElement } from "react";
import { RADIUS, usePalette } from "@/themes/tokens";
import { ChipGroup, type ChoiceProps } from "../ChipGroup";

/** In browsers the phones' control does not tell screen readers what is selected. */
export function Segmented<T extends string>(props: ChoiceProps<T>): ReactElement {
  const backgroundColor = usePalette().control;
  return (
    <ChipGroup
      {...props}
      rowStyle={{ gap: 0, backgroundColor, borderRadius: RADIUS.pill }}
      chipStyle={{ minWidth: 60 }}
    />
  );
}
