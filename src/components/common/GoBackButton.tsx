import type { ReactElement } from 'react';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Button } from './Button';

export function GoBackButton(): ReactElement {
  const { goBack } = useRootNavigation();
  return <Button label="Go back" variant="secondary" onPress={goBack} />;
}
