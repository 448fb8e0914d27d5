import { hasValue } from "../layout/labels";
import type { Line, Row, Screen } from "../layout/model";
import { headsText } from "./authors";
import { type Context, isSmall, mayEndWrap } from "./context";
import { isNotice } from "./wording/controls";
import { endsWithViews, isBareCount, isCount, isScore } from "./wording/counts";
import { isLabelLike, partsOf } from "./wording/phrases";
import { endsWithAge, isAge, isDuration, isStamp } from "./wording/times";

const LONGEST_BYLINE_WORDS = 8;
const FEWEST_COMMENTS = 3;
export const HANDLE = /(?:^| )@[\w.@…]+(?: |$)/;
/** An account's name and a short age: "rainy_spokes · 3d". */
const ACCOUNT_AND_AGE = /^(?=.*[_.·•])[\w./]+ (?:\S )?\w+$/;
const NAME_AND_AGO = /^\S+(?: [A-Z]\S*){0,2} (?:[-–] )?(?:\d+|an?) ?[a-z]+ ago$/;
/** "2m" and "5d" are also a length and a camera. */
const DOUBTFUL_AGE = /\d[a-z]{1,2}$/i;

/** "Ravi @ravi · 1d", "스포츠 · 끌올 2시간 전". */
const isNameAndAge = ({ text, tokens }: Line): boolean =>
  tokens.length <= LONGEST_BYLINE_WORDS &&
  !/[.!?]$/.test(text) &&
  endsWithAge(text) &&
  (HANDLE.test(text) ||
    ACCOUNT_AND_AGE.test(text) ||
    (!DOUBTFUL_AGE.test(text) && partsOf(text).length > 1));

/** "By Hattie · Nov 22, 2026", "오후 3:12 · 조회 12만회". */
function listsPostDetails(line: Line, screen: Screen): boolean {
  const parts = partsOf(line.text);
  // In the body's type, "Walking tour · 3h" gives a length.
  const isAged = (part: string): boolean =>
    isAge(part) && (isSmall(line, screen) || !DOUBTFUL_AGE.test(part) || parts.some(isBareCount));
  const isAboutPost = (part: string): boolean =>
    isCount(part) || isAged(part) || isNotice(part) || /^by /i.test(part);
  return (
    parts.length > 1 &&
    parts.some((part) => isAboutPost(part) || HANDLE.test(part)) &&
    parts.every(
      (part) =>
        isAboutPost(part) ||
        isStamp(part) ||
        isScore(part) ||
        (isLabelLike(part) && !hasValue(part)),
    )
  );
}

/** "bike_mom 5시간": after an account's name, a length of time is an age. */
const isAccountAndDuration = ({ tokens: [name, time, rest] }: Line): boolean =>
  !rest && /^[a-z\d]+[_.][\w.]+$/.test(name?.text ?? "") && isDuration(time?.text ?? "");

export const isByline = (line: Line, screen: Screen): boolean =>
  isAccountAndDuration(line) ||
  isNameAndAge(line) ||
  listsPostDetails(line, screen) ||
  (isSmall(line, screen) && (endsWithViews(line.text) || NAME_AND_AGO.test(line.text)));

/** A name and an age over each of several comments: "ravi 4d". One alone may be "Pool 25m". */
export function findCommentHeads(rows: Row[], context: Context): Line[] {
  const heads = rows
    .flat()
    .filter(
      (line) =>
        line.tokens.length === 2 &&
        DOUBTFUL_AGE.test(line.text) &&
        endsWithAge(line.text) &&
        headsText(line, context) &&
        !endsWithAge(context.neighboursOf(line).below?.text ?? "") &&
        !mayEndWrap(line, context),
    );
  return heads.length >= FEWEST_COMMENTS ? heads : [];
}
