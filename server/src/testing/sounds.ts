/** Silence, as a WAV file of 8,000 one-byte samples a second. */
export function wavOf(seconds: number): Buffer {
  const wav = Buffer.alloc(44 + seconds * 8000, 128);
  wav.write('RIFF____WAVEfmt ');
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('1000000001000100401f0000401f000001000800', 16, 'hex');
  wav.write('data', 36);
  wav.writeUInt32LE(wav.length - 44, 40);
  return wav;
}

/** A WebM as browsers record it: no duration, and no sizes on the segment or its clusters. One block a second. */
export function webmOf(seconds: number): Buffer {
  const unknownSize = '01ffffffffffffff';
  const cluster = (_: unknown, second: number): string =>
    `1f43b675${unknownSize}e784${(second * 1000).toString(16).padStart(8, '0')}a341f881000080${'00'.repeat(500)}`;
  const clusters = Array.from({ length: seconds + 1 }, cluster).join('');
  return Buffer.from(`1a45dfa3874282847765626d18538067${unknownSize}${clusters}`, 'hex');
}
