export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  gutter: 16,
  lg: 24,
  xl: 32,
} as const;

export const radii = {input: 12, card: 16, sheet: 20, pill: 999} as const;

export const shadows = {
  floating: '0 4px 14px rgba(0, 0, 0, 0.22)',
  soft: '0 6px 20px rgba(0, 0, 0, 0.06)',
  raised: '0 1px 6px rgba(0, 0, 0, 0.16)',
} as const;

export const MIN_TOUCH_SIZE = 44;

/** Bottom padding that lets a list's last row scroll clear of a FloatingButton. */
export const FLOATING_BUTTON_CLEARANCE = 88;

/** Returns the hit slop that extends a control of `size` to MIN_TOUCH_SIZE. */
export function getHitSlop(size: number): number {
  return Math.max(0, (MIN_TOUCH_SIZE - size) / 2);
}
