import { useQuery } from '@tanstack/react-query';
import axios from 'axios';

const POLL_INTERVAL_MS = 2000;

export const devApi = axios.create({ baseURL: import.meta.env.API_URL });

export const SAMPLE_CODES_PATH = '/dev/checkin-codes';

export async function fetchDevItems<Item>(path: string): Promise<Item[]> {
  const { data } = await devApi.get<{ items: Item[] }>(path);
  return data.items;
}

/** Poll a list route of the dev server. */
export function useDevItems<Item>(path: string): Item[] {
  const { data: items = [] } = useQuery({
    queryKey: [path],
    queryFn: () => fetchDevItems<Item>(path),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return items;
}
