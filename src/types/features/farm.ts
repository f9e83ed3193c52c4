export type FarmRoutes = {
  Tunnel: { tunnelId: string };
  /** With `returnsToCaller`, saving a new tunnel goes back instead of opening it. */
  TunnelForm: { tunnelId?: string; returnsToCaller?: boolean } | undefined;
  AddRows: { tunnelId: string };
  RowForm: { rowId: string };
  AddBags: { rowId: string };
  BagForm: { bagIds: string[] };
  /** `rowId` or `bagId` is selected and scrolled into view. */
  BagGrid: { tunnelId: string; rowId?: string; bagId?: string };
};

export type FarmErrorCode =
  | 'farm.errors.tooManyBags'
  | 'farm.errors.tooManyRows'
  | 'farm.errors.invalidCode'
  | 'farm.errors.duplicateCode'
  | 'farm.errors.reservedCode'
  | 'farm.errors.holdsPlants'
  | 'farm.errors.bagsHoldPlants';
