import { createContext, use } from 'react';
import type { Services } from '@/app/services/types';
import { requireContext } from '@/app/utils/requireContext';

const ServicesContext = createContext<Services | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): Services {
  return requireContext(use(ServicesContext), 'ServicesProvider');
}
