import type { StoreResult } from "../billing/localBilling";
import type { Platform } from "../platform/types";

// Test builds swap this file for one that can force a permission or a billing result.

export const withSwitches = (platform: Platform): Platform => platform;

export const storeResult = (): StoreResult => "success";
