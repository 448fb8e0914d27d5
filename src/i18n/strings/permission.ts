import { bilingual } from "../translation";

export const permission = bilingual({
  en: {
    title: "Photo access is needed",
    detail:
      "To read your screenshots, the app needs full or limited access to your photos. They never leave this device.",
    full: { name: "Full access", use: "New screenshots are found each time you open the app." },
    limited: { name: "Limited access", use: "Only the screenshots that you select are organized." },
    openSettings: "Open settings",
    cannotOpen: "Settings couldn’t be opened. Allow photo access from the Settings app.",
    notNow: "Continue without access",
  },
  ko: {
    title: "사진 접근 권한이 필요해요",
    detail:
      "스크린샷을 읽으려면 사진 접근을 전체 또는 일부 허용해 주세요. 사진은 기기 밖으로 나가지 않아요.",
    full: { name: "전체 접근", use: "앱을 열 때마다 새 스크린샷을 찾아 정리해요." },
    limited: { name: "제한된 접근", use: "직접 선택한 스크린샷만 정리해요." },
    openSettings: "설정 열기",
    cannotOpen: "설정을 열지 못했어요. 설정 앱에서 사진 접근을 허용해 주세요.",
    notNow: "허용하지 않고 계속하기",
  },
});
