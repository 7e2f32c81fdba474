import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useCan } from '../../platform/session';
import { EmptyState } from '../../ui/empty-state';

export const useCanManageSites = () => useCan('manager', { wholeWorkspace: true });

export function ManagersOnly({ children }: { children: ReactNode }) {
  if (useCanManageSites()) return children;
  return (
    <EmptyState
      icon={Lock}
      title="Ask a manager"
      message="Adding and changing websites needs a manager with access to all locations."
    />
  );
}
