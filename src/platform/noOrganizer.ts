import type { Organizer } from "./types";

/** Wherever there is no on-device model: everywhere but iOS. */
export const noOrganizer: Organizer = {
  status: async () => "unsupported",
  organize: () => Promise.reject(new Error("This device has no on-device model")),
};
