import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { request } from '../../sync';

type DrugName = { name: string; labelId?: string };

/** Empty while the lookup cannot be reached, since a name can always be typed by hand. */
export function useDrugNames(typed: string): DrugName[] {
  const query = typed.trim();
  const enabled = query.length >= 2;
  const { data } = useQuery({
    queryKey: ['drugs', query],
    queryFn: () => request<DrugName[]>('GET', `/drugs?q=${encodeURIComponent(query)}`),
    placeholderData: keepPreviousData,
    enabled,
    retry: false,
    staleTime: Infinity,
  });
  return enabled && data ? data : [];
}
