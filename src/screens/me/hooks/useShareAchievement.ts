import { useQuery } from '@tanstack/react-query';
import { getConfigOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useServices } from '../../../services';

/** Return a function that shares `message` with a link to the website. */
export function useShareAchievement(): (message: string) => Promise<void> {
  const { sharing } = useServices();
  const { data: config } = useQuery(getConfigOptions());
  return message => sharing.share({ message, url: config?.publicUrl });
}
