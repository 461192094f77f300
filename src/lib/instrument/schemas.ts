import { mapValues } from "es-toolkit";
import * as z from "zod/mini";
import { DEFAULT_EFFECTS } from "./effectSettings";
import {
  capoLimits,
  EFFECT_LIMITS,
  FRET_LIMITS,
  type Limits,
  NAME_LENGTH,
  OPEN_STRING_MIDI,
  PLAYABLE_MIDI,
  STRING_LIMITS,
} from "./limits";
import { HANDS } from "./hands";
import { characters, isNameTaken, nameKey } from "./names";
import { OVERLAY_LABELS, OVERLAY_MODES } from "@/lib/theory/overlay";
import { OCTAVE } from "@/lib/theory/pitch";
import { PRESETS, STANDARD_GUITAR } from "./presets";
import { SOUNDS } from "./sounds";

export type NameProblem = "required" | "tooLong" | "taken";

const nameRule = (holds: (name: string) => boolean, problem: NameProblem) =>
  z.refine<string>(holds, problem);

const integer = ({ min, max }: Limits) => z.int().check(z.gte(min), z.lte(max));

/** Names that show nothing have been stored, and their instruments must still open. */
const storedName = z.string().check(
  z.trim(),
  nameRule((name) => name !== "", "required"),
  nameRule((name) => characters(name).length <= NAME_LENGTH.max, "tooLong"),
);

const storedSetup = z
  .object({
    name: storedName,
    sound: z.enum(SOUNDS),
    stringCount: integer(STRING_LIMITS),
    fretCount: integer(FRET_LIMITS),
    capo: integer(capoLimits(FRET_LIMITS.max)),
    leftHanded: z.boolean(),
    tuning: z.array(integer(OPEN_STRING_MIDI)),
  })
  .check(
    z.refine(({ capo, fretCount }) => capo <= capoLimits(fretCount).max),
    z.refine(({ tuning, stringCount }) => tuning.length === stringCount),
  );

/** Checks the editor's form. */
export const setupSchema = (takenNames: string[]) =>
  z.safeExtend(storedSetup, {
    name: storedName.check(
      nameRule((name) => nameKey(name) !== "", "required"),
      nameRule((name) => !isNameTaken(name, takenNames), "taken"),
    ),
  });

const dateSchema = z.catch(z.iso.datetime({ offset: true }), new Date(0).toISOString());

/** A fault in what the player never sees, such as a date, does not cost the instrument. */
export const storedInstrumentSchema = z.safeExtend(storedSetup, {
  id: z.string().check(z.refine((id) => id !== "" && !PRESETS.some((preset) => preset.id === id))),
  builtIn: z.catch(z.literal(false), false),
  createdAt: dateSchema,
  updatedAt: dateSchema,
});

/** Never fails: a bad field takes its default, and leaves the others as they are. */
const effectsSchema = z.object({
  fuzzOn: z.catch(z.boolean(), DEFAULT_EFFECTS.fuzzOn),
  echoOn: z.catch(z.boolean(), DEFAULT_EFFECTS.echoOn),
  reverbOn: z.catch(z.boolean(), DEFAULT_EFFECTS.reverbOn),
  ...mapValues(EFFECT_LIMITS, (limits, key) => z.catch(integer(limits), DEFAULT_EFFECTS[key])),
});

const lastNoteSchema = z.object({
  midi: integer(PLAYABLE_MIDI),
  /** As the readout numbers it. */
  string: integer(STRING_LIMITS),
  /** Counted from the capo. */
  fret: integer({ min: 0, max: FRET_LIMITS.max }),
});

export const sessionSchema = z.object({
  activeInstrumentId: z.catch(z.string(), STANDARD_GUITAR.id),
  overlayMode: z.catch(z.enum(OVERLAY_MODES), "off"),
  overlayRoot: z.catch(integer({ min: 0, max: OCTAVE - 1 }), 0),
  overlayTypeId: z.catch(z.nullable(z.string()), null),
  overlayLabels: z.catch(z.enum(OVERLAY_LABELS), "notes"),
  hands: z.catch(z.enum(HANDS), "one"),
  twoHandsHintShown: z.catch(z.boolean(), false),
  /** What Scale and Chord return to. The type on show is `overlayTypeId`. */
  lastScaleId: z.catch(z.string(), "major"),
  lastChordId: z.catch(z.string(), "major"),
  effects: z.catch(effectsSchema, DEFAULT_EFFECTS),
  lastNote: z.catch(z.nullable(lastNoteSchema), null),
});

export type Session = z.infer<typeof sessionSchema>;
export type LastNote = z.infer<typeof lastNoteSchema>;
/** The part of the session that the player chooses. */
export type Settings = Omit<Session, "lastNote">;

export const DEFAULT_SESSION: Session = sessionSchema.parse({});
