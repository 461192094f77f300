import { SOUNDS } from "@/lib/instrument/sounds";
import { sampleAsset } from "./sampleAssets";
import type { SampleLoader } from "./sampleBank";
import { SAMPLE_ROOTS } from "./sampleRoots";

/** Encoded, by address. All of them take 2.7 MB, and with them the page needs no server. */
const files = new Map<string, ArrayBuffer>();
let fetchingOthers: Promise<unknown> = Promise.resolve();

async function fileAt(uri: string, priority: RequestPriority): Promise<ArrayBuffer> {
  if (!files.has(uri)) {
    const response = await fetch(uri, { priority });
    if (!response.ok) throw new Error(`Could not fetch ${uri}: status ${response.status}`);
    files.set(uri, await response.arrayBuffer());
  }
  return files.get(uri)!;
}

export const decodeSample: SampleLoader = async (context, sound, root) => {
  const { uri } = sampleAsset(sound, root);
  const file = await fileAt(uri, "high");
  try {
    // A copy, since decoding takes the bytes away.
    return await context.decodeAudioData(file.slice(0));
  } catch (error) {
    // It came damaged, so the next try fetches it again.
    files.delete(uri);
    throw error;
  }
};

/** One that fails is fetched at the next call, or when it is needed. */
export function fetchOtherSamples(): void {
  const uris = SOUNDS.flatMap((sound) => SAMPLE_ROOTS.map((root) => sampleAsset(sound, root).uri));
  fetchingOthers = fetchingOthers.then(() =>
    Promise.allSettled(uris.map((uri) => fileAt(uri, "low"))),
  );
}
