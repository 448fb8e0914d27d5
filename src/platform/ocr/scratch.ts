/**
 * Lends the same memory, zeroed, on every call. New arrays the size of an image would start a full
 * garbage collection for nearly each one, and each collection discards compiled code.
 */
export function scratch<Values extends Uint8Array | Int32Array>(Values: {
  new (buffer: ArrayBuffer, offset: number, length: number): Values;
  BYTES_PER_ELEMENT: number;
}): (length: number) => Values {
  let memory = new ArrayBuffer(0);
  return (length) => {
    const size = length * Values.BYTES_PER_ELEMENT;
    if (size > memory.byteLength) memory = new ArrayBuffer(size);
    return new Values(memory, 0, length).fill(0) as Values;
  };
}
