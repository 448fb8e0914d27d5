import { router, usePathname } from "expo-router";
import { useEffect } from "react";
import { create } from "zustand";

type Prompt = "/paywall" | "/permission";

/** The screens that runs start from. Elsewhere the user is reading or typing. */
const INTERRUPTIBLE = ["/", "/settings"];

const usePending = create<{ prompt: Prompt | null }>(() => ({ prompt: null }));

/** Opens the screen that a run's end calls for, as soon as that interrupts nothing. */
export function promptWith(prompt: Prompt): void {
  usePending.setState({ prompt });
}

export function usePrompts(): void {
  const { prompt } = usePending();
  const pathname = usePathname();
  useEffect(() => {
    if (prompt === null || ![...INTERRUPTIBLE, prompt].includes(pathname)) return;
    usePending.setState({ prompt: null });
    if (pathname !== prompt) router.navigate(prompt);
  }, [prompt, pathname]);
}
