import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Preset } from './model';

/** The values that a preset or an earlier occurrence contributes to a new occurrence. */
export type OccurrenceTemplate = Pick<Preset, 'problemId' | 'minutes' | 'severity' | 'context'>;

export type TabParamList = {
  Log: undefined;
  Problems: { categoryId?: string } | undefined;
  Analytics: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProblemDetail: { problemId: string };
  ProblemOccurrences: { problemId: string };
  Presets: undefined;
  Categories: undefined;
  LogEvent: { occurrenceId?: string; template?: Partial<OccurrenceTemplate> } | undefined;
  PresetForm: { presetId?: string; problemId?: string } | undefined;
  MergeProblem: { problemId: string };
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
