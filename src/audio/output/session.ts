/**
 * Android has no session to set up. It mixes with other apps as long as nobody asks for audio
 * focus, and there expo-audio's `setAudioModeAsync` would switch the speakerphone on.
 */
export async function activateSession(): Promise<void> {}
