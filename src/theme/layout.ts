export const GUTTER = 16;

/** The padding of a screen's scrolling content. The bottom clears the tab bar's raised button. */
export const CONTENT_PADDING = { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 36 };
