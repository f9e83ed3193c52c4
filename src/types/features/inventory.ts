import type { StockAdjustmentType } from '../records';

export type InventoryRoutes = {
  Inventory: undefined;
  Product: { productId: string };
  /** With `returnsToCaller`, saving a new product goes back instead of opening it. */
  ProductForm: { productId?: string; returnsToCaller?: boolean } | undefined;
  /** With `lotId`, the form corrects that lot. */
  ReceiveStock: { productId?: string; lotId?: string } | undefined;
  StockLot: { lotId: string };
  StockAdjustmentForm: { lotId: string; type: StockAdjustmentType; adjustmentId?: string };
};

export type InventoryErrorCode = 'inventory.errors.unitMismatch' | 'inventory.errors.belowZero';
