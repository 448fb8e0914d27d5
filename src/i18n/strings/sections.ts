import { bilingual } from "../translation";

export const sections = bilingual({
  en: {
    key: "Key points",
    conditions: "Conditions & numbers",
    method: "Method",
    cautions: "Cautions",
    references: "References",
  },
  ko: {
    key: "핵심 내용",
    conditions: "조건·수치",
    method: "방법",
    cautions: "주의사항",
    references: "참고",
  },
});
