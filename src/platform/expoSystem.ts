import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";

import type { System } from "./types";

export const expoSystem: System = {
  now: () => Date.now(),
  uuid: () => randomUUID(),
  async sha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, "0")).join("");
  },
};
