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

/** Another wording of a problem's title. */
export interface Alias {
  id: string;
  problemId: string;
  title: string;
}

/** Two problems that the user has called different. `problemId` sorts before `otherProblemId`. */
export interface Distinction {
  id: string;
  problemId: string;
  otherProblemId: string;
}

/** Every record of the data model, by table. */
export interface Dataset {
  categories: Category[];
  problems: Problem[];
  occurrences: Occurrence[];
  solutions: Solution[];
  presets: Preset[];
  aliases: Alias[];
  distinctions: Distinction[];
}

export type TableName = keyof Dataset;
export type TableRecord<Table extends TableName> = Dataset[Table][number];
export type RecordCounts = Record<TableName, number>;

/** An existing category, or a name that selects or creates one. */
export type CategoryReference = { id: string } | { name: string };

/** An existing problem. `alias` is the text that the user typed and then assigned to it. */
interface ProblemIdReference {
  id: string;
  alias?: string;
}

/** A title that joins the problem with that title or alias, and otherwise creates one. */
interface ProblemTitleReference {
  title: string;
  /** Set when the user called the title new: an equal alias is then removed instead of joined. */
  distinctFromIds?: string[];
}

export type ProblemReference = ProblemIdReference | ProblemTitleReference;
