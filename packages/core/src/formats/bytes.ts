export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function concatenateBytes(parts: readonly ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Encodes the unsigned integer `value` in `byteCount` bytes, at most 4. */
export function encodeLittleEndian(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, byteIndex) => (value >>> (8 * byteIndex)) & 0xff);
}

export function encodeBigEndian(value: number, byteCount: number): number[] {
  return encodeLittleEndian(value, byteCount).reverse();
}
