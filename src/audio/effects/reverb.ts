import { type AudioNode, GainNode } from "react-native-audio-api";
import { REVERB_PATHS_MS } from "./delayLengths";
import { alongSlider, type CreateEffect } from "./effect";
import { Fader } from "./fader";
import { createGain, STEREO } from "./nodes";
import { ReverbPath } from "./reverbPath";

/** The time to fall by 60 dB. */
export const reverbSeconds = (size: number): number => alongSlider(size, 0.4, 3.5);

/**
 * Each stage turns two signals (a, b) into -(a + late b) / 2 and (a - late b) / 2, which doubles
 * the reflections and favours no frequency. The second is the first plus a, so it needs no node.
 */
export const createReverb: CreateEffect = (context, source) => {
  const send = new Fader(context);
  const mix = new Fader(context, STEREO);
  let a: AudioNode = source.connect(send.node);
  let partsOfB = [a];
  const paths = REVERB_PATHS_MS.map((ms) => {
    const next = a.connect(createGain(context, -0.5));
    const path = new ReverbPath(partsOfB, ms / 1000, next);
    partsOfB = [a, next];
    a = next;
    return path;
  });

  // b on the left and a on the right, without the panners that phones compute for every sample.
  const leftOnly = new GainNode(context, { ...STEREO, channelInterpretation: "discrete" });
  partsOfB[0].connect(leftOnly).connect(mix.node);
  a.connect(mix.node);

  return {
    output: mix.node,
    update({ reverbSize, reverbMix }, isOn, moment) {
      const decaySeconds = reverbSeconds(reverbSize);
      let gain = 1;
      for (const path of paths) {
        const level = path.levelFor(decaySeconds);
        path.set(isOn ? level : 0, moment);
        gain *= Math.hypot(1, level) / 2;
      }
      // Every size returns the energy of the dry note.
      send.set(isOn ? 1 / gain : 0, moment);
      mix.set(isOn ? reverbMix / 100 : 0, moment);
    },
  };
};
