import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { SEVERITY_LABELS } from '@/constants/logging';
import type { EntryFields } from '@/hooks/forms/useEntryFields';

import { FormField } from './FormField';
import { SegmentedControl } from './SegmentedControl';

const SEGMENTS = SEVERITY_LABELS.map((label, index) => ({
  value: index + 1,
  label: String(index + 1),
  accessibilityLabel: `Severity ${index + 1}, ${label}`,
}));

export function SeverityField({ entry }: { entry: EntryFields }): ReactElement {
  const { field } = useController({ control: entry.control, name: 'severity' });
  const severity = field.value ?? entry.defaults.severity;
  return (
    <FormField title="Severity" detail={SEVERITY_LABELS[severity - 1]}>
      <SegmentedControl
        label="Severity"
        segments={SEGMENTS}
        value={severity}
        onChange={field.onChange}
      />
    </FormField>
  );
}
