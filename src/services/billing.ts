import type { Entitlement } from '@/domain/model';

export interface Product {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  /** In units of the currency, for comparing plans. */
  price: number;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  /** Waiting for a parent's approval or a deferred payment. */
  | { status: 'pending' }
  | { status: 'cancelled' };

/** Every method rejects when the store is unreachable or refuses. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  buy(productId: string): Promise<PurchaseResult>;
  /** May ask the user to sign in to the store. */
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
  /** Calls `listener` when a purchase changes outside `buy`. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  openSubscriptionManagement(): Promise<void>;
}
