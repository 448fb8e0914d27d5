/** `2027-03-10 14:05` on the device's clock: the same in every language, and it sorts. */
export function localMinute(time: number): string {
  const shifted = new Date(time - new Date(time).getTimezoneOffset() * 60_000);
  return shifted.toISOString().slice(0, 16).replace("T", " ");
}

export function localDay(time: number): string {
  return localMinute(time).slice(0, 10);
}
