import { createReadStream } from 'node:fs';

const SEGMENT = 0x18538067;
const INFO = 0x1549a966;
const CLUSTER = 0x1f43b675;
const BLOCK_GROUP = 0xa0;
const CONTAINERS = [SEGMENT, INFO, CLUSTER, BLOCK_GROUP];
const TICK_LENGTH = 0x2ad7b1;
const CLUSTER_TIME = 0xe7;
const BLOCKS = [0xa1, 0xa3];
/** Covers an element's id, its size and the start of its body. */
const HEAD_BYTES = 24;

/** An EBML number tells its length by its first byte's leading zeros. */
const lengthAt = (bytes: Buffer, at: number): number => Math.clz32(bytes.readUInt8(at)) - 23;

const numberOf = (bytes: Buffer, start = 0): number => bytes.reduce((sum, byte) => sum * 256 + byte, start);

/** The time of a WebM file's last block, in milliseconds. Browsers record with no duration in the header. */
export async function webmDuration(path: string): Promise<number> {
  let bytes = Buffer.alloc(0);
  let [at, tickNanoseconds, clusterTime, lastTime] = [0, 1_000_000, 0, 0];
  for await (const chunk of createReadStream(path)) {
    bytes = Buffer.concat([bytes, chunk as Buffer]);
    while (at + HEAD_BYTES <= bytes.length) {
      const sizeAt = at + lengthAt(bytes, at);
      const sizeLength = lengthAt(bytes, sizeAt);
      const body = sizeAt + sizeLength;
      const id = numberOf(bytes.subarray(at, sizeAt));
      const size = numberOf(bytes.subarray(sizeAt + 1, body), bytes.readUInt8(sizeAt) & (0xff >> sizeLength));
      if (id === TICK_LENGTH) tickNanoseconds = numberOf(bytes.subarray(body, body + size));
      if (id === CLUSTER_TIME) clusterTime = numberOf(bytes.subarray(body, body + size));
      if (BLOCKS.includes(id)) {
        lastTime = Math.max(lastTime, clusterTime + bytes.readInt16BE(body + lengthAt(bytes, body)));
      }
      at = CONTAINERS.includes(id) ? body : body + size;
    }
    [bytes, at] = [bytes.subarray(at), Math.max(0, at - bytes.length)];
  }
  return (lastTime * tickNanoseconds) / 1_000_000;
}
