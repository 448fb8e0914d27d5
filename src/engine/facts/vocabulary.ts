import { eachOf, LANGUAGES, patternOf, rightAfter, rightBefore, wordsPattern } from "./patterns";

export const CLAUSE_BREAK = new RegExp(
  `[;!?()]|, | [-–—·|/] |${patternOf((words) => words.clauseBreaks)}`,
  "i",
);
export const OUTRIGHT = rightBefore((words) => words.outright);
export const SUBJECT_FOLLOWS = rightAfter((words) => words.subjectFollows);
export const BEFORE_OLD_VALUE = rightBefore((words) => words.beforeOldValue);
export const AFTER_OLD_VALUE = rightAfter((words) => words.afterOldValue);
export const BEFORE_DIFFERENCE = rightBefore((words) => words.beforeDifference);
export const AFTER_DIFFERENCE = rightAfter((words) => words.afterDifference);
export const BEFORE_FIGURE = rightBefore((words) => words.beforeFigure);
export const AFTER_FIGURE = rightAfter((words) => words.afterFigure);
export const VAGUE_UNITS = new Map(
  LANGUAGES.flatMap((words) => Object.entries(words.vagueUnits ?? {})),
);
export const BEFORE_CHANGED_RANGE = new RegExp(
  `${patternOf((words) => words.beforeChangedRange)}$`,
  "i",
);
export const MOMENT_JOINT = new RegExp(
  `^[.,]? ?(?:${patternOf((words) => words.momentJoints)}|[@·|-])? ?$`,
  "i",
);
export const AFTER_DAY_OF_MONTH = rightAfter((words) => words.afterDayOfMonth);
export const LABEL_ENDING = new RegExp(`${patternOf((words) => words.labelEndings)}$`);
export const NAME_FILLER = new RegExp(`${patternOf((words) => words.nameFillers)}|['.]`, "g");
export const CODE = new RegExp(
  `(?<label>${wordsPattern((words) => words.codes)})${patternOf((words) => words.codeJoints)}?:? (?<value>[a-z#*]{0,12}-?\\d[\\w#*]{0,15})`,
  "i",
);
export const NAMED_PLACES = eachOf((words) => words.namedPlaces);
export const MEETING_PLACES = eachOf((words) => words.meetingPlaces);
export const PASSING_PLACES = eachOf((words) => words.passingPlaces);
