import { bilingual } from "../translation";

export const search = bilingual({
  en: {
    clear: "Clear",
    promptTitle: "Find anything you saved",
    promptDetail: "Search titles, sentences and memos, in Korean or English.",
    noResults: "No results",
    noResultsDetail: "Try fewer words, or part of a word.",
    title: "Title",
  },
  ko: {
    clear: "검색어 지우기",
    promptTitle: "무엇을 찾으세요?",
    promptDetail: "제목, 문장, 메모를 한 번에 검색해요.",
    noResults: "검색 결과가 없어요",
    noResultsDetail: "검색어를 줄이거나 단어의 일부만 입력해 보세요.",
    title: "제목",
  },
});
