import type { Feature } from '@/components/extensions';

import { BuyerFormScreen } from './BuyerFormScreen';
import { BuyerPaymentFormScreen } from './BuyerPaymentFormScreen';
import { BuyerScreen } from './BuyerScreen';
import { BuyersScreen } from './BuyersScreen';
import { MarketPriceFormScreen } from './MarketPriceFormScreen';
import { MarketPricesScreen } from './MarketPricesScreen';
import { SaleScreen } from './SaleScreen';
import { SalesHistoryScreen } from './SalesHistoryScreen';
import { SalesScreen } from './SalesScreen';
import { SalesTile } from './SalesTile';

export const salesFeature: Feature = {
  ownerScreens: {
    Sales: SalesScreen,
    SalesHistory: SalesHistoryScreen,
    Sale: SaleScreen,
    Buyers: BuyersScreen,
    Buyer: BuyerScreen,
    BuyerForm: BuyerFormScreen,
    BuyerPaymentForm: BuyerPaymentFormScreen,
    MarketPrices: MarketPricesScreen,
    MarketPriceForm: MarketPriceFormScreen,
  },
  slots: { moneyTiles: [{ order: 20, Component: SalesTile }] },
};
