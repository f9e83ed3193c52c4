import type { Feature } from '@/components/extensions';

import { InventoryScreen } from './InventoryScreen';
import { InventoryTile } from './InventoryTile';
import { ProductFormScreen } from './ProductFormScreen';
import { ProductScreen } from './ProductScreen';
import { ReceiveStockScreen } from './ReceiveStockScreen';
import { StockAdjustmentFormScreen } from './StockAdjustmentFormScreen';
import { StockAlertsSection } from './StockAlertsSection';
import { StockLotScreen } from './StockLotScreen';

export { PRODUCT_APPEARANCE } from './appearance';
export { formatLotDate, formatLotName } from './lotText';
export { FormProductPicker } from './ProductPicker';
export { ProductTypeFilter } from './ProductTypeFilter';
export { StockShortageSheet } from './StockShortageSheet';

export const inventoryFeature: Feature = {
  ownerScreens: {
    Inventory: InventoryScreen,
    Product: ProductScreen,
    ProductForm: ProductFormScreen,
    StockLot: StockLotScreen,
  },
  sharedScreens: {
    ReceiveStock: ReceiveStockScreen,
    StockAdjustmentForm: StockAdjustmentFormScreen,
  },
  slots: {
    growTiles: [{ order: 10, Component: InventoryTile }],
    todaySections: [{ order: 10, Component: StockAlertsSection }],
  },
};
