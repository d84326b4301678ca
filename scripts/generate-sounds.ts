// Synthesises assets/sounds/*.wav. The output is deterministic, and uses no recorded material.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { getSoundFileName } from '@/domain/push-channels';
import { type Sound, SOUNDS } from '@/domain/sound';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 0.95 * 0x7fff;
/** Prevents a click at either end of a note. */
const FADE_SECONDS = 0.008;

/** Pairs of frequency ratio and amplitude. */
type Timbre = readonly (readonly [number, number])[];

const SINE: Timbre = [[1, 1]];
const SQUARE: Timbre = [1, 3, 5].map((ratio) => [ratio, 1 / ratio]);
const SAWTOOTH: Timbre = [1, 2, 3, 4, 5, 6, 7, 8].map((ratio) => [ratio, 1 / ratio]);
const BELL: Timbre = [
  [1, 1],
  [2.76, 0.25],
  [5.4, 0.08],
];

interface Note {
  startSeconds: number;
  durationSeconds: number;
  frequencyHz: number;
  /** The frequency moves linearly to this value. */
  endFrequencyHz?: number;
  timbre: Timbre;
  /** The exponential decay per second. Omit it for a sustained note. */
  decayRate?: number;
}

function repeatNotes(repeatCount: number, periodSeconds: number, notes: Note[]): Note[] {
  return Array.from({ length: repeatCount }, (_, index) =>
    notes.map((note) => ({ ...note, startSeconds: note.startSeconds + index * periodSeconds })),
  ).flat();
}

function sequenceNotes(frequenciesHz: number[], stepSeconds: number, note: Omit<Note, 'startSeconds' | 'frequencyHz'>) {
  return frequenciesHz.map((frequencyHz, index) => ({ ...note, frequencyHz, startSeconds: index * stepSeconds }));
}

const NOTES_BY_SOUND: Record<Sound, Note[]> = {
  siren: repeatNotes(6, 1.4, [
    { startSeconds: 0, durationSeconds: 0.71, frequencyHz: 620, endFrequencyHz: 1450, timbre: SQUARE },
    { startSeconds: 0.7, durationSeconds: 0.71, frequencyHz: 1450, endFrequencyHz: 620, timbre: SQUARE },
  ]),
  // The two detuned voices beat against each other.
  klaxon: repeatNotes(7, 1.1, [
    { startSeconds: 0, durationSeconds: 0.75, frequencyHz: 392, endFrequencyHz: 440, timbre: SAWTOOTH },
    { startSeconds: 0, durationSeconds: 0.75, frequencyHz: 415, endFrequencyHz: 466, timbre: SAWTOOTH },
  ]),
  pulse: repeatNotes(4, 1, sequenceNotes([1175, 1175, 1175], 0.18, { durationSeconds: 0.11, timbre: SQUARE })),
  beacon: repeatNotes(4, 1.3, sequenceNotes([1568, 784], 0.45, { durationSeconds: 0.42, timbre: SINE })),
  chime: sequenceNotes([988, 740], 0.4, { durationSeconds: 1.5, timbre: BELL, decayRate: 3 }),
  ripple: repeatNotes(
    2,
    1,
    sequenceNotes([523, 659, 784, 1047, 1319, 1568], 0.09, { durationSeconds: 0.5, timbre: SINE, decayRate: 9 }),
  ),
};

/** `seconds` counts from the start of `note`. */
function getNoteSample(note: Note, seconds: number): number {
  const { durationSeconds, frequencyHz, endFrequencyHz = frequencyHz, timbre, decayRate = 0 } = note;
  if (seconds < 0 || seconds > durationSeconds) return 0;

  const meanFrequencyHz = frequencyHz + ((endFrequencyHz - frequencyHz) * seconds) / (2 * durationSeconds);
  const phase = 2 * Math.PI * meanFrequencyHz * seconds;
  const fade = Math.min(1, seconds / FADE_SECONDS, (durationSeconds - seconds) / FADE_SECONDS);
  const wave = timbre.reduce((sum, [ratio, amplitude]) => sum + amplitude * Math.sin(ratio * phase), 0);
  return wave * fade * Math.exp(-decayRate * seconds);
}

function renderSamples(notes: Note[]): number[] {
  const durationSeconds = Math.max(...notes.map((note) => note.startSeconds + note.durationSeconds));
  const samples = Array.from({ length: Math.ceil(durationSeconds * SAMPLE_RATE_HZ) }, (_, index) =>
    notes.reduce((sum, note) => sum + getNoteSample(note, index / SAMPLE_RATE_HZ - note.startSeconds), 0),
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => Math.round((sample / peak) * PEAK_AMPLITUDE));
}

/** Mono 16-bit linear PCM, which iOS and Android both accept as a notification sound. */
function encodeWav(samples: number[]): Buffer {
  const file = Buffer.alloc(WAV_HEADER_BYTES + samples.length * BYTES_PER_SAMPLE);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // Linear PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(file.length - WAV_HEADER_BYTES, 40);
  samples.forEach((sample, index) => file.writeInt16LE(sample, WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE));
  return file;
}

for (const sound of SOUNDS) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, getSoundFileName(sound)), encodeWav(renderSamples(NOTES_BY_SOUND[sound])));
}
