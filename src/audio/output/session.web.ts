declare global {
  interface Navigator {
    /** The Audio Session API, which Safari has. */
    readonly audioSession?: { type: string };
  }
}

/** Unless a page asks for playback, an iPhone's silent switch mutes it, and the page cannot tell. */
export async function activateSession(): Promise<void> {
  if (navigator.audioSession) navigator.audioSession.type = "playback";
}
