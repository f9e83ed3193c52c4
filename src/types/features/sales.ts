import type { CalendarDate } from '../records';

export type SalesRoutes = {
  Sales: undefined;
  SalesHistory: undefined;
  /** A null `buyerId` selects the harvests without a buyer. */
  Sale: { buyerId: string | null; date: CalendarDate };
  Buyers: undefined;
  Buyer: { buyerId: string };
  BuyerForm: { buyerId?: string } | undefined;
  BuyerPaymentForm: { buyerId: string; paymentId?: string };
  MarketPrices: undefined;
  MarketPriceForm: { marketPriceId?: string; cropId?: string } | undefined;
};

export type SalesErrorCode = 'sales.errors.notPositive';
