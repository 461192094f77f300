import { clamp, range } from "es-toolkit";
import type { ReactElement } from "react";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Dialog } from "@/components/ui/Dialog";
import { Label } from "@/components/ui/Label";
import { Pill } from "@/components/ui/Pill";
import { t } from "@/i18n";
import { OPEN_STRING_MIDI } from "@/lib/instrument/limits";
import { midiOf, OCTAVE, octaveOf, pitchClass } from "@/lib/theory/pitch";
import { pianoKeyName, pitchName } from "@/lib/theory/spelling";

interface Props {
  string: number;
  midi: number;
  onChange(midi: number): void;
  onClose(): void;
}

const { min, max } = OPEN_STRING_MIDI;
const inRange = (midi: number): boolean => midi === clamp(midi, min, max);

/** The note and octave picker for one string. */
export function PitchDialog({ string, midi, onChange, onClose }: Props): ReactElement {
  const withNote = (note: number): number => midiOf(note, octaveOf(midi));
  const withOctave = (octave: number): number => midiOf(pitchClass(midi), octave);
  return (
    <Dialog
      title={t("editor.pick", { string, pitch: pitchName(midi) })}
      actions={<Pill name={t("action.done")} look="selected" onPress={onClose} />}
      onDismiss={onClose}
    >
      <ChipGroup
        name={t("editor.note")}
        options={range(OCTAVE)}
        perRow={OCTAVE / 2}
        value={pitchClass(midi)}
        textOf={pianoKeyName}
        isEnabled={(note) => inRange(withNote(note))}
        onChange={(note) => onChange(withNote(note))}
      />
      <Label type="detail" tone="subtle">
        {t("editor.octave")}
      </Label>
      <ChipGroup
        name={t("editor.octave")}
        options={range(octaveOf(min), octaveOf(max) + 1)}
        value={octaveOf(midi)}
        textOf={String}
        isEnabled={(octave) => inRange(withOctave(octave))}
        onChange={(octave) => onChange(withOctave(octave))}
      />
    </Dialog>
  );
}
