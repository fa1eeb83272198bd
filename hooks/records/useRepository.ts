import { createContext, useContext } from 'react';

import type { Repository } from '@/lib/storage/repository';

export const RepositoryContext = createContext<Repository | undefined>(undefined);

export function useRepository(): Repository {
  const repository = useContext(RepositoryContext);
  if (!repository) throw new Error('The records are not open.');
  return repository;
}
