import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Layout';

interface LabelValueRowProps {
  label: ReactNode;
  /** The value. */
  children: ReactNode;
}

/** A label with its value at the end of the row, or of the next line if the two do not fit. */
export function LabelValueRow({ label, children }: LabelValueRowProps): ReactElement {
  return (
    <Row wrap>
      {label}
      <Row wrap justify="flex-end" style={styles.value}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1 },
});
