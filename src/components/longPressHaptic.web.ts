/** The haptics library has no browser version. */
export function playLongPressHaptic(): void {}
