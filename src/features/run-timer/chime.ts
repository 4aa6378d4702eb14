import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import chimeFile from './chime.wav';

let player: AudioPlayer | undefined;

// The screen and the notification say it too, so a phone that can't play loses nothing.
const ignore = (): void => undefined;

/** Called once at launch and not with each chime, which would undo the mode that the focus sounds have set. */
export const allowChimeWhenSilenced = (): void =>
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(ignore);

async function play(): Promise<void> {
    if (player) await player.seekTo(0);
    player ??= createAudioPlayer(chimeFile);
    player.play();
}

export const playChime = (): void => void play().catch(ignore);
