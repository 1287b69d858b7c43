import { useMemo } from 'react';
import { useCompany } from '../companies';
import { FunnelStore } from './funnel-store';

export function useFunnel(): FunnelStore {
  const { replica } = useCompany();
  return useMemo(() => new FunnelStore(replica), [replica]);
}
