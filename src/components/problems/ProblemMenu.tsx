import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { ActionMenu, type MenuAction } from '@/components/overlays/ActionMenu';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useProblemActions } from '@/hooks/problems/useProblemActions';
import type { ProblemDetail } from '@/services/queries/problemDetail';

export function ProblemMenu({ detail }: { detail: ProblemDetail }): ReactElement {
  const { navigate } = useRootNavigation();
  const { handleDelete } = useProblemActions(detail);
  const [isOpen, setIsOpen] = useState(false);
  const params = { problemId: detail.problem.id };

  const actions: MenuAction[] = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => navigate('RenameProblem', params) },
    {
      label: 'Change category',
      icon: 'pricetags-outline',
      onPress: () => navigate('ChangeCategory', params),
    },
    {
      label: 'Merge into another problem',
      icon: 'git-merge-outline',
      onPress: () => navigate('Merge', params),
    },
    {
      label: 'Save as preset',
      icon: 'flash-outline',
      onPress: () => navigate('PresetForm', params),
    },
    { label: 'Delete problem', icon: 'trash-outline', isDestructive: true, onPress: handleDelete },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionMenu label="Problem actions" actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
