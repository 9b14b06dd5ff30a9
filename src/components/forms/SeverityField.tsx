import type { ReactElement } from 'react';

import { SEVERITY_LABELS } from '@/constants/logging';
import type { Field } from '@/types/forms';

import { FormField } from './FormField';
import { SegmentedControl } from './SegmentedControl';

const SEGMENTS = SEVERITY_LABELS.map((label, index) => ({
  value: index + 1,
  label: String(index + 1),
  accessibilityLabel: `Severity ${index + 1}, ${label}`,
}));

export function SeverityField({ value: severity, onChange }: Field<number>): ReactElement {
  return (
    <FormField title="Severity" detail={SEVERITY_LABELS[severity - 1]}>
      <SegmentedControl label="Severity" segments={SEGMENTS} value={severity} onChange={onChange} />
    </FormField>
  );
}
