import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/common/Button';

export function DeleteButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return <Button {...props} icon="trash-outline" variant="dangerSubtle" />;
}
