/** The same keys as the English strings, less the singular forms that Korean has no use for. */
type Korean<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Korean<English[Key]>;
};

/** Pairs one area's strings, so that a key missing from either language fails the type check. */
export function bilingual<const English>(strings: {
  en: English;
  ko: NoInfer<Korean<English>>;
}): typeof strings {
  return strings;
}
