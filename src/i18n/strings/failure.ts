import { bilingual } from "../translation";

export const failure = bilingual({
  en: {
    unexpected: { title: "Something went wrong", detail: "Your documents are still stored." },
    alreadyOpen: {
      title: "Already open in another tab",
      detail: "The library works in one tab at a time. Close the other tab, then try again.",
    },
    newerDatabase: {
      title: "Update the app",
      detail: "A newer version saved this library. Nothing was changed.",
    },
  },
  ko: {
    unexpected: { title: "문제가 생겼어요", detail: "문서는 그대로 저장되어 있어요." },
    alreadyOpen: {
      title: "다른 탭에서 열려 있어요",
      detail: "보관함은 한 번에 한 탭에서만 쓸 수 있어요. 다른 탭을 닫고 다시 시도해 주세요.",
    },
    newerDatabase: {
      title: "앱을 업데이트해 주세요",
      detail: "더 새로운 버전에서 저장한 보관함이에요. 바뀐 내용은 없어요.",
    },
  },
});
