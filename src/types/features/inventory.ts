export type InventoryRoutes = {
  Inventory: undefined;
  Product: { productId: string };
  ProductForm: { productId?: string } | undefined;
  ReceiveStock: { productId?: string } | undefined;
};

export type InventoryErrorCode = never;
