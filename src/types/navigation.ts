import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Preset, Timestamp } from './model';
import type { AnalyticsPeriod } from './preferences';

/** The values that a preset or an earlier occurrence contributes to a new occurrence. */
export type OccurrenceTemplate = Pick<Preset, 'problemId' | 'minutes' | 'severity' | 'context'>;

export type TabParamList = {
  Log: undefined;
  /** Both are set by a tap on an Analytics bar. */
  Problems: { categoryId?: string; period?: AnalyticsPeriod } | undefined;
  Analytics: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProblemDetail: { problemId: string };
  /** `day` is any instant of the local day to start at. */
  History: { problemId?: string; day?: Timestamp } | undefined;
  Presets: undefined;
  Categories: undefined;
  OccurrenceForm: { occurrenceId?: string; template?: Partial<OccurrenceTemplate> } | undefined;
  PresetForm: { presetId?: string; problemId?: string } | undefined;
  /** One problem from its menu, or a group of look-alikes and those of them that start ticked. */
  Merge: { problemId: string } | { lookAlikeIds: string[]; selectedIds: string[] };
  Solve: { problemId: string; solutionId?: string };
  RenameProblem: { problemId: string };
  ChangeCategory: { problemId: string };
  CategoryForm: { categoryId?: string } | undefined;
  DeleteCategory: { categoryId: string };
  DeleteAllData: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
