export const DEFAULT_MINUTES = 5;
export const DEFAULT_SEVERITY = 3;
export const MINUTE_CHOICES = [2, 5, 10, 15, 30, 60];

/** Indexed by `severity - 1`. */
export const SEVERITY_LABELS = ['Slight', 'Mild', 'Annoying', 'Bad', 'Infuriating'];

export const LATEST_OCCURRENCE_COUNT = 5;
export const RECENT_PROBLEM_COUNT = 6;
export const RECENT_CONTEXT_COUNT = 3;
export const SUGGESTION_COUNT = 5;

/** Offered while there is no category. They are created only when saved. */
export const STARTER_CATEGORY_NAMES = ['Work', 'Home', 'Travel'];
