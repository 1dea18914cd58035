import { v4 as createUuid } from 'uuid';
import { client } from '../../../api/generated/client.gen';
import type { Opportunity } from '../../../components/opportunities/opportunity';
import type { OpportunityApi } from '../../../components/opportunities/opportunityApis';
import { createUploadOptions } from '../../../files/uploadOptions';
import { DOWNLOAD_OPTIONS } from '../../../files/useDownload';
import type { OpportunityDraft } from './opportunitySchema';
import { getEditedInterval, listWeeklyIntervals } from './schedule';

/** Resolves to the ids of what it saved. `onProgress` receives 0 to 1, and more than 0 once anything is stored. */
export type SaveDraft = (
  draft: OpportunityDraft,
  onProgress: (fraction: number) => void,
) => Promise<string[]>;

/** The fraction of one item's progress that precedes its cover upload. */
const REQUEST_PROGRESS = 0.2;

async function downloadCover(coverUrl: string): Promise<File> {
  const { data } = await client.instance.get<Blob>(
    new URL(coverUrl).pathname,
    DOWNLOAD_OPTIONS,
  );
  return new File([data], 'cover');
}

/** Return a function that publishes a draft once per week. Calling it again after a failure creates no duplicate. */
export function createPublisher(
  api: OpportunityApi,
  organisationId: string,
): SaveDraft {
  const sentIds: string[] = [];

  return async ({ fields, schedule, weekCount, cover }, onProgress) => {
    const coverFile =
      typeof cover === 'string' ? await downloadCover(cover) : cover;
    for (const [index, interval] of listWeeklyIntervals(
      schedule,
      weekCount,
    ).entries()) {
      const reportUpload = (fraction: number) =>
        onProgress((index + Math.max(fraction, REQUEST_PROGRESS)) / weekCount);
      const body = { ...fields, ...interval };
      const isRetry = index < sentIds.length;
      sentIds[index] ??= createUuid();

      await api.sendCreate(organisationId, sentIds[index], body);
      // The server ignores a create with a known id, and the user may have edited the form since.
      if (isRetry) {
        await api.sendUpdate(sentIds[index], body);
      }
      reportUpload(0);
      if (coverFile) {
        await api.uploadCover(
          sentIds[index],
          createUploadOptions(coverFile, reportUpload),
        );
      }
    }
    return sentIds;
  };
}

export function createEditor(
  api: OpportunityApi,
  stored: Opportunity,
): SaveDraft {
  return async ({ fields, schedule, cover }, onProgress) => {
    await api.sendUpdate(stored.id, {
      ...fields,
      ...getEditedInterval(schedule, stored),
    });
    onProgress(REQUEST_PROGRESS);
    if (cover instanceof File) {
      await api.uploadCover(
        stored.id,
        createUploadOptions(cover, fraction =>
          onProgress(Math.max(fraction, REQUEST_PROGRESS)),
        ),
      );
    } else if (cover === null && stored.coverUrl) {
      await api.deleteCover(stored.id);
    }
    return [stored.id];
  };
}
