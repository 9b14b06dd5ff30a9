/** The app's mark, a line with one loop. The icons and the empty states are drawn from it. */
export const MARK = {
  width: 160,
  height: 64,
  strokeWidth: 5.5,
  path: 'M4 56H42C66 56 97 49 97 25C97 14.5 89.5 8 80 8C70.5 8 63 14.5 63 25C63 49 94 56 118 56H156',
  /** The same line with the loop pulled almost straight. */
  straightenedPath: 'M4 56H42C62 56 66 44 80 44C94 44 98 56 118 56H156',
};
