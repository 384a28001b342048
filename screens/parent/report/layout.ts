/** Above this system font scale, text needs the full width of the page. */
export const MAX_TWO_COLUMN_FONT_SCALE = 1.35;
