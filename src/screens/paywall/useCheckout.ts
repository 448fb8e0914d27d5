import { useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BillingError, type BillingErrorCode } from "../../billing/types";
import { organize } from "../../session/organize";
import { goBack } from "../../session/routes";
import { showToast } from "../../session/toasts";
import { useWrite } from "../../session/useWrite";

const PATIENCE_MS = 20_000;

type CheckoutProblem = BillingErrorCode | "unexpected";

export interface Checkout {
  busy: boolean;
  problem: CheckoutProblem | null;
  /** Runs a purchase or a restore. Once unlocked, goes back and resumes the waiting screenshots. */
  unlockBy: (request: () => Promise<unknown>) => Promise<void>;
}

export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const write = useWrite();
  const [status, setStatus] = useState<CheckoutProblem | "busy" | null>(null);

  async function unlockBy(request: () => Promise<unknown>): Promise<void> {
    setStatus("busy");
    // A slow store gets the retry message, and its answer still counts when it comes.
    const timer = setTimeout(() => setStatus("offline"), PATIENCE_MS);
    const problem = await request().then(
      () => null,
      (error: unknown) => (error instanceof BillingError ? error.code : "unexpected"),
    );
    clearTimeout(timer);
    if (problem) return setStatus(problem);
    showToast({ text: t("paywall.unlocked") });
    if (navigation.isFocused()) goBack();
    await write((session) => organize(session, "new"));
  }

  return { busy: status === "busy", problem: status === "busy" ? null : status, unlockBy };
}
