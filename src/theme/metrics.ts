export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 48 };

export const radius = { sheet: 24, card: 16, button: 14, field: 12, inset: 10, round: 999 };

export const sizes = {
  touchTarget: 44,
  control: 50,
  header: 52,
  row: 56,
  chip: 36,
  iconTile: 36,
  dot: 9,
  border: 1,
  dialogWidth: 360,
  dockControl: 52,
  /** Holds a toast's title over two lines of detail. */
  stackedDockControl: 66,
  tabBar: 56,
  toast: 56,
};

export const iconSizes = { sm: 15, md: 18, lg: 24 };

export const PRESSED_OPACITY = 0.6;
export const MOTION_DURATION_MS = 160;

/** Bottom padding that lets the last row of a list scroll clear of a toast. */
export const TOAST_CLEARANCE = sizes.toast + 2 * spacing.lg;
