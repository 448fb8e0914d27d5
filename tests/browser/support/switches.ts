// Takes the place of src/session/switches.ts in the test build. Tests set the switches in localStorage.
import type { Platform } from "../../../src/platform/types";

export const withSwitches = (platform: Platform): Platform => platform;

export const storeResult = () => localStorage.getItem("switch.store") ?? "success";
