import type { LanguageModel, ModelAvailability } from "../../../modules/on-device/types";
import type { Organizer, OrganizerStatus } from "../types";
import { INSTRUCTIONS, questionFor, readAnswer } from "./modelQuestion";

const STATUS: Record<ModelAvailability, OrganizerStatus> = {
  available: "available",
  notEnabled: "off",
  // The system is still downloading the model.
  notReady: "off",
  unsupported: "unsupported",
};

export function createAppleOrganizer(model: LanguageModel): Organizer {
  let lastId = 0;
  return {
    status: async () => STATUS[await model.modelAvailability()],
    async organize(text, existingTitles, signal) {
      const stopped = new Error("The question was stopped");
      if (signal.aborted) throw stopped;

      const id = ++lastId;
      const question = questionFor(text, existingTitles);
      let stop = (): void => {};
      // Settles on abort however long the model takes to notice.
      const aborted = new Promise<never>((_, reject) => (stop = () => reject(stopped)));
      signal.addEventListener("abort", stop);
      try {
        const asked = model.ask(id, INSTRUCTIONS, question.prompt, question.choices);
        return readAnswer(question, await Promise.race([asked, aborted]));
      } finally {
        signal.removeEventListener("abort", stop);
        await model.endQuestion(id);
      }
    },
  };
}
