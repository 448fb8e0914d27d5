export const SAMPLES_FOLDER = "samples";

/** Two contests whose sources disagree, one of them in a chat, and a recipe in two scrolls. */
export const SAMPLE_NAMES = [
  "Screenshot_20261003_091047.png",
  "Screenshot_20261007_145358.png",
  "Screenshot_20261007_095740.png",
  "Screenshot_20261020_220538.png",
  "Screenshot_20261017_081047.png",
  "Screenshot_20261017_081055.png",
];

export function fetchSamples(): Promise<File[]> {
  return Promise.all(
    SAMPLE_NAMES.map(async (name) => {
      const response = await fetch(`/${SAMPLES_FOLDER}/${name}`);
      if (!response.ok) throw new Error(`A sample answered ${response.status}`);
      return new File([await response.blob()], name, { type: "image/png" });
    }),
  );
}
