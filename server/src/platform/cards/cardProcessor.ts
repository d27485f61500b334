import type { CardDetails, Language, RefusalCode } from '@hometown-tax/contract';

/** The interface that a payment adapter implements. docs/payments.md explains each rule. */

export type CardSource = { card: CardDetails } | { token: string };

export interface ChargeRequest {
  /** Ours, and stored before the call. Every later call names the charge by it. */
  id: string;
  amount: number;
  receiptNo: string;
  source: CardSource;
  language: Language;
}

export interface CapturedCharge {
  status: 'paid' | 'refunded';
  /** The processor's own name for the charge. */
  reference: string;
  /** By the processor's clock. It decides the donation's year. */
  chargedAt: Date;
}

export type ClosedCharge = CapturedCharge | { status: 'refused'; code: RefusalCode } | { status: 'voided' };
export type OpenCharge = { status: 'challenge'; challengeUrl: string } | { status: 'pending' };
export type Charge = ClosedCharge | OpenCharge;

export type ListedCharge = CapturedCharge & Pick<ChargeRequest, 'id' | 'amount' | 'receiptNo'>;

export interface PageRequest {
  /** The last part of `/payments/pages/:name`. The app opens `card-entry`. */
  name: string;
  method: 'GET' | 'POST';
  /** The query's values, and for a POST the form's. */
  fields: Record<string, string>;
  language: Language;
}

export type CardPage = { html: string; contentSecurityPolicy: string } | { redirect: string };

/** Any method may throw, which means "not known": the server asks again later. */
export interface CardProcessor {
  /** Authorises and captures. The same id again never charges twice. */
  charge(request: ChargeRequest): Promise<Charge>;
  /** Null when the processor has never seen the id. */
  lookUp(id: string): Promise<Charge | null>;
  /** Closes a charge that is open or unseen. One that has closed already is returned as it is. */
  void(id: string): Promise<ClosedCharge>;
  /** Refunds in full. Repeating it refunds nothing more. */
  refund(id: string): Promise<void>;
  /** The paid and refunded charges made at or after `from` and before `until`, in any order. */
  listCharges(period: { from: Date; until: Date }): AsyncIterable<ListedCharge>;
  /** Null for a name that the adapter does not have. */
  page(request: PageRequest): Promise<CardPage | null>;
}

export interface AdapterContext {
  /** Where a card page goes when it is done; after card entry, with `#token=…` added. */
  returnPath: string;
}

/** The default export of the module that `PAYMENT_ADAPTER` names. */
export type PaymentAdapter = (context: AdapterContext) => CardProcessor | Promise<CardProcessor>;
