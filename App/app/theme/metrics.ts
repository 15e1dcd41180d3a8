export const SIDE_MARGIN = 16;
export const GROUP_RADIUS = 8;
export const GROUP_SPACING = 35;
/** Between tiles, banners and the controls of a scanning screen. */
export const CONTROL_SPACING = 8;
export const ROW_MIN_HEIGHT = 50;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;

/** The text scale limit for bars and panels that do not scroll. */
export const FIXED_LAYOUT_FONT_SCALE = 1.25;

/** In points, for Latin body text. It estimates a width before layout. */
export const MEAN_CHARACTER_WIDTH = 8.5;
