export type Device = { os: "ios" } | { os: "android"; apiLevel: number };
