/** A UTC instant with milliseconds and `Z`, so that text order is chronological order. */
export type Timestamp = string;

export interface Category {
  id: string;
  name: string;
  color: string;
  createdAt: Timestamp;
}

export type ProblemStatus = 'open' | 'solved';

export interface Problem {
  id: string;
  title: string;
  categoryId: string;
  status: ProblemStatus;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface Occurrence {
  id: string;
  problemId: string;
  categoryId: string;
  minutes: number;
  severity: number;
  context: string;
  note: string;
  occurredAt: Timestamp;
  createdAt: Timestamp;
}

export interface Solution {
  id: string;
  problemId: string;
  intervention: string;
  note: string;
  solvedAt: Timestamp;
  reopenedAt: Timestamp | null;
}

export interface Preset {
  id: string;
  label: string;
  problemId: string;
  minutes: number;
  severity: number;
  context: string;
  sortOrder: number;
}

/** Every record of the data model, by table. */
export interface Dataset {
  categories: Category[];
  problems: Problem[];
  occurrences: Occurrence[];
  solutions: Solution[];
  presets: Preset[];
}

export type RecordCounts = Record<keyof Dataset, number>;

/** An existing category, or a name that selects or creates one. */
export type CategoryReference = { id: string } | { name: string };

/** An existing problem, or a title that joins or creates one. */
export type ProblemReference = { id: string } | { title: string };
