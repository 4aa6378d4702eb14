/** The source of each sound that was started, in order. */
export const played: unknown[] = [];

const mockPlayed = played;

jest.mock('expo-audio', () => ({
    setAudioModeAsync: jest.fn(async () => undefined),
    createAudioPlayer: jest.fn(source => ({
        volume: 1,
        loop: false,
        playing: false,
        play() {
            this.playing = true;
            mockPlayed.push(source);
        },
        pause() {
            this.playing = false;
        },
        remove() {
            this.playing = false;
        },
        seekTo: async () => undefined,
        setActiveForLockScreen: () => undefined,
        addListener: () => ({ remove: () => undefined }),
    })),
}));

beforeEach(() => {
    played.length = 0;
});
