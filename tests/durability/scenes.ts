const CONTEST = "# Harbour Photo Contest";
const STEPS = [
  "1. 김치를 잘게 썰어요.",
  "2. 팬에 기름을 두르고 김치가 투명해질 때까지 볶아요.",
  "3. 밥을 넣고 주걱으로 눌러 가며 골고루 섞어요.",
];
const CAMP = "# Pinewood Summer Camp";

/** Screenshots on four topics, with repeated sentences, conflicts, steps and one without text. */
export const SCENES = {
  contest: [CONTEST, "Anyone living in the city may enter.", "Deadline: March 10"],
  contestUpdate: [
    CONTEST,
    "Anyone living in the city may enter.",
    "Deadline: March 15",
    "Edited photos are not allowed.",
  ],
  contestJury: [CONTEST, "The jury meets behind closed doors.", "Winners are told by letter."],
  recipe: ["# 김치볶음밥 만들기", ...STEPS],
  recipeTips: [...STEPS.slice(1), "찬밥을 쓰면 더 고슬고슬해요.", "주의: 기름이 튈 수 있어요."],
  camp: [CAMP, "Children sleep in wooden cabins.", "Fee: $120"],
  campUpdate: [CAMP, "Bring a torch and warm socks.", "Fee: $150"],
  bicycle: ["# Oiling a bicycle chain", "Wipe the links with a dry rag.", "One drop is enough."],
  blank: [],
};
export const SCENE_NAMES = Object.keys(SCENES);

/** The same scene has the same bytes and capture time on every device. */
export function capture(device, ...names) {
  return names.map((name) =>
    device.album.add(SCENES[name], {
      fileName: `${name}.png`,
      capturedAt: Date.UTC(2026, 8, 1, 9, 2 * SCENE_NAMES.indexOf(name)),
    }),
  );
}
