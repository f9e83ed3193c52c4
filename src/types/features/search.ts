export type SearchRoutes = {
  Search: undefined;
};

export type SearchErrorCode = never;
