import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';

export function GoBackButton(): ReactElement {
  const { goBack } = useRootNavigation();
  return <Button label="Go back" variant="secondary" onPress={goBack} />;
}
