/** Each level has an icon, so that color is not the only indicator of a status. */
export const LEVEL_STYLES = {
  info: { color: 'tint', icon: 'information' },
  success: { color: 'green', icon: 'check-circle' },
  attention: { color: 'amber', icon: 'alert' },
  error: { color: 'red', icon: 'alert-octagon' },
} as const;

export type Level = keyof typeof LEVEL_STYLES;
