import type { Entitlement } from "../db/model";

export type ProductId = "monthly" | "lifetime";

export interface Product {
  id: ProductId;
  /** Ready to show, as a store gives it. */
  price: string;
}

export type BillingErrorCode = "cancelled" | "refused" | "offline" | "nothingToRestore";

export class BillingError extends Error {
  override readonly name = "BillingError";
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(code);
    this.code = code;
  }
}

/** The app store. A call that rejects with a `BillingError` has changed nothing. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /**
   * Asks the store and records its answer, or gives the last known one if it is out of reach.
   * Call it before a run: that is how a subscription becomes known to have ended.
   */
  getEntitlement(): Promise<Entitlement>;
}
