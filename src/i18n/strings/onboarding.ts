import { bilingual } from "../translation";

export const onboarding = bilingual({
  en: {
    how: {
      title: "Screenshots become documents",
      detail:
        "One tap reads your screenshots and gathers them by topic. Tap any sentence to see where it came from.",
    },
    privacy: {
      title: "Everything stays on this device",
      detail:
        "There is no account and no server. Nothing is uploaded, and no photo is deleted unless you choose it.",
    },
    allowance: {
      title: "Your first {{free}} are free",
      detail:
        "After {{free}} screenshots, subscribe or pay once to organize more. Reading, search, memos and export are always free.",
    },
    step: "Step {{step}} of {{total}}",
    next: "Next",
    skip: "Skip",
    inBrowser: "In a browser, only images you add are read.",
  },
  ko: {
    how: {
      title: "스크린샷이 문서가 돼요",
      detail:
        "한 번만 누르면 스크린샷을 읽어 주제별로 모아 드려요. 문장을 누르면 원본을 바로 볼 수 있어요.",
    },
    privacy: {
      title: "이 기기에만 저장돼요",
      detail:
        "계정도 서버도 없어요. 아무것도 밖으로 보내지 않고, 직접 고르지 않은 사진은 지우지 않아요.",
    },
    allowance: {
      title: "처음 {{free}}장은 무료예요",
      detail:
        "더 정리하려면 월 구독이나 평생 이용권이 필요해요. 보기, 검색, 메모, 내보내기는 언제나 무료예요.",
    },
    step: "{{total}}단계 중 {{step}}단계",
    next: "다음",
    skip: "건너뛰기",
    inBrowser: "브라우저에서는 직접 추가한 이미지만 읽어요.",
  },
});
