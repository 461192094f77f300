import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { pick } from "es-toolkit";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { Instrument, InstrumentSetup } from "@/lib/instrument/instrument";
import { freeCopyName } from "@/lib/instrument/names";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { setupSchema } from "@/lib/instrument/schemas";
import { newInstrumentId, takenNames } from "@/store/saved";

export type InstrumentForm = UseFormReturn<InstrumentSetup>;

/** For `setValue`, so that leaving asks first. */
export const EDITED = { shouldDirty: true };

function startingSetup(source?: Instrument): InstrumentSetup {
  const fields = ["sound", "stringCount", "fretCount", "capo", "leftHanded", "tuning"] as const;
  const name = source?.builtIn ? freeCopyName(source.name, takenNames()) : (source?.name ?? "");
  return { ...pick(source ?? STANDARD_GUITAR, fields), name };
}

/** The id is fixed for the editor's life, so that saving twice still makes one instrument. */
export function useInstrumentForm(source?: Instrument): { id: string; form: InstrumentForm } {
  const [id] = useState(() => (source && !source.builtIn ? source.id : newInstrumentId()));
  const [defaultValues] = useState(() => startingSetup(source));
  const form = useForm<InstrumentSetup>({
    defaultValues,
    resolver: standardSchemaResolver(setupSchema(takenNames(id))),
  });
  return { id, form };
}
