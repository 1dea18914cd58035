import { createQueryClient } from '@damla/common/api/queryClient';

const UNUSED_QUERY_LIFETIME_MS = 10 * 60_000;

export const queryClient = createQueryClient(UNUSED_QUERY_LIFETIME_MS);
