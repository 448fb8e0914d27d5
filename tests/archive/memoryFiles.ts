export function outgoingFile() {
  const chunks = [];
  return {
    append: async (chunk) => void chunks.push(Buffer.from(chunk)),
    share: async () => true,
    discard: async () => void chunks.splice(0),
    bytes: () => Buffer.concat(chunks),
  };
}

export function incomingFile(bytes) {
  return {
    size: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    close: async () => {},
  };
}
