import type { Units } from "./english";

/** From Monday. */
export const WEEKDAYS = "월화수목금토일";

export const NAMED_TIMES: Record<string, string> = { 정오: "12:00", 자정: "00:00" };

export const MORNING_WORDS = ["오전", "아침", "새벽"];
export const AFTERNOON_WORDS = ["오후", "저녁"];
/** These go with 11 in the morning too. */
export const MIDDAY_WORDS = ["낮", "점심"];
export const NIGHT_WORD = "밤";

export const RANGE_WORDS = ["부터"];

export const DIGITS = "일이삼사오육칠팔구";
export const SCALES: Record<string, number> = { 십: 10, 백: 100, 천: 1e3, 만: 1e4, 억: 1e8 };

export const NUMBER_WORDS: Record<string, number> = {
  반: 0.5,
  한: 1,
  두: 2,
  세: 3,
  네: 4,
  다섯: 5,
  여섯: 6,
  일곱: 7,
  여덟: 8,
  아홉: 9,
  열: 10,
  열한: 11,
  열두: 12,
  스무: 20,
};

export const CURRENCIES: Units = {
  KRW: [[1, "원"]],
  USD: [[1, "달러"]],
  EUR: [[1, "유로"]],
  GBP: [[1, "파운드"]],
  JPY: [[1, "엔"]],
};

export const PERCENT: Units = { "%": [[1, "퍼센트 프로"]] };

/** Units that make a quantity of a spelled-out number too. */
export const MEASURES: Units = {
  g: [
    [1, "그램"],
    [1000, "킬로 킬로그램"],
  ],
  ml: [
    [1, "밀리리터"],
    [1000, "리터"],
  ],
  cup: [[1, "컵"]],
  tsp: [
    [1, "작은술 티스푼"],
    [3, "큰술 스푼 숟가락 숟갈"],
  ],
  mm: [
    [10, "센티 센티미터"],
    [1000, "미터"],
    [1e6, "킬로미터"],
  ],
  min: [[60, "시간"]],
  month: [[1, "개월 달"]],
  person: [[1, "명"]],
  piece: [[1, "개"]],
};

/** Units that are common words or syllables unless a figure comes before them. */
export const COUNTERS: Units = {
  min: [
    [1 / 60, "초"],
    [1, "분"],
  ],
  day: [
    [1, "일"],
    [7, "주 주일"],
  ],
  night: [[1, "박"]],
  month: [[12, "년"]],
  inch: [[1, "인치"]],
  "°C": [[1, "도"]],
  kcal: [[1, "칼로리"]],
  person: [[1, "인 석"]],
  serving: [[1, "인분"]],
  age: [[1, "세 살"]],
  times: [[1, "회 번씩 차례"]],
  piece: [
    [
      1,
      "점 편 장 매 권 벌 정 알 캡슐 포 팩 봉 봉지 병 캔 통 잔 대 모 쪽 톨 줌 꼬집 단 송이 마리 포기 조각 뿌리 줄 공기 그릇 켤레 박스 상자 세트 묶음 롤 구 판 근 곳 개소 팀 가구 건 곡 문항 문제 바퀴 방울 칸",
    ],
  ],
  평: [[1, "평"]],
  배: [[1, "배"]],
  자: [[1, "자"]],
  보: [[1, "보 걸음"]],
  학점: [[1, "학점"]],
  포인트: [[1, "포인트"]],
};

/** Patterns for words that begin like a unit and are none. */
export const FALSE_UNITS = {
  afterFigure:
    "(?<= )프로|프로[그젝필]|단[계지]|[회일주]차|주년|분기|세[대기]|년[도생대]|대학|구역|정거장|(?<=\\b(?:19|20)\\d\\d)년",
  afterSpelledSum: "원[하해인래칙]|엔",
  afterWord: "[개달명](?![가-힣]?(?:$|[^가-힣])|까지|부터|으로|이[서에래야])",
};
