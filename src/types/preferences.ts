export type ColorScheme = 'light' | 'dark';
export type ThemePreference = ColorScheme | 'system';
export type ProblemSort = 'time' | 'count' | 'recent';
export type AnalyticsPeriod = '7d' | '30d' | '90d' | '12m' | 'all';

export interface Preferences {
  theme: ThemePreference;
  problemsSort: ProblemSort;
  showSolved: boolean;
  analyticsPeriod: AnalyticsPeriod;
}

export interface CalendarSettings {
  uses24HourClock: boolean;
  /** 0 is Sunday and 6 is Saturday, as in `Date.prototype.getDay`. */
  firstWeekday: number;
}
