// RFC 1321. Web Crypto has no MD5, which the pack's checksums use.

const BLOCK_BYTE_SIZE = 64;
const SHIFTS = [7, 12, 17, 22, 5, 9, 14, 20, 4, 11, 16, 23, 6, 10, 15, 21];
const STEPS = Array.from({ length: 64 }, (_, index) => {
  const round = index >> 4;
  return {
    round,
    constant: Math.floor(Math.abs(Math.sin(index + 1)) * 2 ** 32) | 0,
    shift: SHIFTS[round * 4 + (index % 4)] ?? 0,
    wordIndex: ([index, 5 * index + 1, 3 * index + 5, 7 * index][round] ?? 0) % 16,
  };
});

function mixWords(round: number, b: number, c: number, d: number): number {
  if (round === 0) return (b & c) | (~b & d);
  if (round === 1) return (d & b) | (~d & c);
  return round === 2 ? b ^ c ^ d : c ^ (b | ~d);
}

function padMessage(bytes: Uint8Array): DataView {
  const padded = new Uint8Array(Math.ceil((bytes.length + 9) / BLOCK_BYTE_SIZE) * BLOCK_BYTE_SIZE);
  padded.set(bytes);
  padded[bytes.length] = 0x80;
  const view = new DataView(padded.buffer);
  view.setBigUint64(padded.length - 8, BigInt(bytes.length * 8), true);
  return view;
}

export function getMd5(bytes: Uint8Array): string {
  const message = padMessage(bytes);
  let digest: [number, number, number, number] = [0x67452301, 0xefcdab89, 0x98badcfe, 0x10325476];
  for (let offset = 0; offset < message.byteLength; offset += BLOCK_BYTE_SIZE) {
    let [a, b, c, d] = digest;
    for (const { round, constant, shift, wordIndex } of STEPS) {
      const word = message.getInt32(offset + wordIndex * 4, true);
      const sum = (a + mixWords(round, b, c, d) + constant + word) | 0;
      a = d;
      d = c;
      c = b;
      b = (b + ((sum << shift) | (sum >>> (32 - shift)))) | 0;
    }
    digest = [(digest[0] + a) | 0, (digest[1] + b) | 0, (digest[2] + c) | 0, (digest[3] + d) | 0];
  }
  const digestBytes = digest.flatMap((word) => [0, 8, 16, 24].map((bit) => (word >>> bit) & 0xff));
  return digestBytes.map((byte) => byte.toString(16).padStart(2, "0")).join("");
}
