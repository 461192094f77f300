import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type Routes = {
  Play: undefined;
  OverlaySheet: undefined;
  EffectsSheet: undefined;
  InstrumentList: undefined;
  /** Without an id, a new instrument. */
  InstrumentEditor: { instrumentId?: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
