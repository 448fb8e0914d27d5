import { bilingual } from "../translation";

export const paywall = bilingual({
  en: {
    title: "Organize without limits",
    reason: {
      free: "Your first {{free}} screenshots are free. Unlock to organize the rest.",
      spent: "You’ve used your {{free}} free screenshots.",
      lapsed: "Your subscription has ended.",
      grace: "Your subscription couldn’t be confirmed with the store.",
      monthly: "You’re subscribed. You can switch to a lifetime unlock.",
      lifetime: "You have the lifetime unlock. There is nothing more to buy.",
    },
    waiting_one: "{{count}} screenshot is waiting.",
    waiting_other: "{{count}} screenshots are waiting.",
    plans: "Plans",
    monthly: { name: "Monthly", price: "{{price}} a month" },
    lifetime: { name: "Lifetime", price: "{{price}} once" },
    alwaysFree: "Always free",
    alwaysFreeDetail:
      "Reading, search, editing, memos, cleanup, export and backup, even after a subscription ends.",
    noMoney: "No money is taken yet. This version unlocks without a payment.",
    restore: "Restore purchases",
    unlocked: "Unlocked. Organize as many as you like.",
    problem: {
      cancelled: "Cancelled. Nothing changed.",
      refused: "The store declined the request. Nothing changed. Try again.",
      offline: "The store can’t be reached. Check your connection and try again.",
      nothingToRestore: "There is no active purchase to restore.",
      unexpected: "That didn’t work. Try again, or restore purchases.",
    },
  },
  ko: {
    title: "제한 없이 정리하기",
    reason: {
      free: "처음 {{free}}장은 무료예요. 제한을 해제하면 나머지도 정리할 수 있어요.",
      spent: "무료 {{free}}장을 모두 썼어요.",
      lapsed: "구독이 끝났어요.",
      grace: "스토어에서 구독을 확인하지 못했어요.",
      monthly: "월 구독 중이에요. 평생 이용권으로 바꿀 수 있어요.",
      lifetime: "평생 이용권을 쓰고 있어요. 더 결제할 필요가 없어요.",
    },
    waiting_other: "스크린샷 {{count}}장이 정리를 기다리고 있어요.",
    plans: "이용권",
    monthly: { name: "월 구독", price: "월 {{price}}" },
    lifetime: { name: "평생 이용권", price: "{{price}} 한 번만 결제" },
    alwaysFree: "언제나 무료",
    alwaysFreeDetail:
      "보기, 검색, 수정, 메모, 앨범 비우기, 내보내기, 백업은 구독이 끝나도 쓸 수 있어요.",
    noMoney: "아직 실제로 결제되지 않아요. 지금은 요금 없이 제한이 해제돼요.",
    restore: "구매 복원",
    unlocked: "제한을 해제했어요. 이제 마음껏 정리하세요.",
    problem: {
      cancelled: "취소했어요. 바뀐 내용은 없어요.",
      refused: "스토어에서 승인되지 않았어요. 바뀐 내용은 없으니 다시 시도해 주세요.",
      offline: "스토어에 연결할 수 없어요. 인터넷 연결을 확인하고 다시 시도해 주세요.",
      nothingToRestore: "복원할 구매 내역이 없어요.",
      unexpected: "처리하지 못했어요. 다시 시도하거나 구매를 복원해 주세요.",
    },
  },
});
