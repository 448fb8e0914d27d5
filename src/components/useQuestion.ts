import { useEffect, useRef, useState } from "react";

export interface Question<Subject, Answer> {
  subject: Subject;
  answer: (answer: Answer) => void;
}

/**
 * Lets a running task wait for a dialog: the question to show, if any, and a function that asks
 * it. Once the screen is left, every question gets the answer `dismissed`.
 */
export function useQuestion<Subject, Answer>(
  dismissed: Answer,
): [Question<Subject, Answer> | null, (subject: Subject) => Promise<Answer>] {
  const [question, setQuestion] = useState<Question<Subject, Answer> | null>(null);
  const screen = useRef<{ left: boolean; resolve?: (answer: Answer) => void }>({ left: false });

  useEffect(() => {
    const { current } = screen;
    current.left = false;
    return () => {
      current.left = true;
      current.resolve?.(dismissed);
    };
  }, [dismissed]);

  async function ask(subject: Subject): Promise<Answer> {
    if (screen.current.left) return dismissed;
    const answer = await new Promise<Answer>((resolve) => {
      screen.current.resolve = resolve;
      setQuestion({ subject, answer: resolve });
    });
    setQuestion(null);
    return answer;
  }

  return [question, ask];
}
