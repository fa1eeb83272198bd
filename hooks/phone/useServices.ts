import { useContext } from 'react';

import { ServicesContext, type Services } from '@/lib/services/services';

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('No entry point has handed in the services.');
  return services;
}
