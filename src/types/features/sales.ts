export type SalesRoutes = {
  Sales: undefined;
  Buyer: { buyerId: string };
};

export type SalesErrorCode = never;
