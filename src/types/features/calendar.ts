export type CalendarRoutes = Record<never, never>;

export type CalendarErrorCode = never;
