// Makes the timer's chime: npx tsx scripts/makeChime.ts
import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

const RATE = 22_050;
const SECONDS = 2;
/** A rising major triad, in hertz. */
const NOTES = [659.25, 830.61, 987.77];
const NOTE_GAP = 0.16;

/** A soft bell, `age` seconds after it was struck. */
function bell(pitch: number, age: number): number {
    if (age < 0) return 0;
    const angle = 2 * Math.PI * pitch * age;
    const tone = Math.sin(angle) + 0.25 * Math.sin(2 * angle) * Math.exp(-6 * age);
    return tone * Math.min(1, age / 0.008) * Math.exp(-3 * age);
}

const samples = Int16Array.from({ length: RATE * SECONDS }, (_, index) => {
    const time = index / RATE;
    const chord = NOTES.reduce((total, pitch, place) => total + bell(pitch, time - place * NOTE_GAP), 0);
    return Math.round(chord * Math.min(1, (SECONDS - time) / 0.3) * 11_000);
});

const wave = new WaveFile();
wave.fromScratch(1, RATE, '16', samples);
writeFileSync('src/features/run-timer/chime.wav', wave.toBuffer());
