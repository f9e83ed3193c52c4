export type SyncReviewRoutes = {
  SyncStatus: undefined;
};

export type SyncReviewErrorCode = never;
