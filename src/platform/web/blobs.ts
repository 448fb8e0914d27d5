export function blobOf(content: Uint8Array | Blob, type?: string): Blob {
  return new Blob([content as BlobPart], { type });
}

export async function bytesOf(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}
