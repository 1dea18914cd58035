import { useQuery } from '@tanstack/react-query';
import axios from 'axios';

const POLL_INTERVAL_MS = 2000;

export const devApi = axios.create({ baseURL: import.meta.env.API_URL });

/** Poll a list route of the dev server. */
export function useDevItems<Item>(path: string): Item[] {
  const { data: response } = useQuery({
    queryKey: [path],
    queryFn: () => devApi.get<{ items: Item[] }>(path),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return response?.data.items ?? [];
}
