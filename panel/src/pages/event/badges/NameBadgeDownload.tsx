import { Button, Group, Progress, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckinAttendee } from '../../../api/generated';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { showSuccessToast } from '../../../components/showToast';
import { StatisticsCard } from '../../../components/StatisticsCard';
import { useNameBadgeDownload } from './useNameBadgeDownload';

const BADGES_PER_SHEET = 10;
const BADGES_PER_FILE = 500;

interface NameBadgeDownloadProps {
  eventId: string;
  attendees: CheckinAttendee[];
  onClose: () => void;
}

/** Saves one file after another. After a failure, it continues from the file that failed. */
export function NameBadgeDownload({
  eventId,
  attendees,
  onClose,
}: NameBadgeDownloadProps) {
  const { t } = useTranslation(['eventDay', 'components']);
  const { saveFile, isPending } = useNameBadgeDownload(eventId);
  const [savedFileCount, setSavedFileCount] = useState(0);
  const totalCount = attendees.length;
  const savedCount = Math.min(savedFileCount * BADGES_PER_FILE, totalCount);
  const fileCount = Math.ceil(totalCount / BADGES_PER_FILE);

  function saveFilesFrom(fileIndex: number): void {
    setSavedFileCount(fileIndex);
    if (fileIndex === fileCount) {
      showSuccessToast(t('badges.done'));
      onClose();
      return;
    }
    const startIndex = fileIndex * BADGES_PER_FILE;
    saveFile(
      fileCount === 1 ? 'name-badges.pdf' : `name-badges-${fileIndex + 1}.pdf`,
      attendees.slice(startIndex, startIndex + BADGES_PER_FILE),
      () => saveFilesFrom(fileIndex + 1),
    );
  }

  return (
    <Stack gap="lg">
      <Text c="neutral">{t('badges.description')}</Text>
      <StatisticsCard
        statistics={[
          { label: t('badges.badgeCount'), value: totalCount },
          {
            label: t('badges.sheetCount'),
            value: Math.ceil(totalCount / BADGES_PER_SHEET),
          },
          { label: t('badges.fileCount'), value: fileCount },
        ]}
      />
      {fileCount > 1 && (
        <>
          <NoticeBanner>{t('badges.severalFiles')}</NoticeBanner>
          <Stack gap={6}>
            <Progress
              value={(100 * savedCount) / totalCount}
              aria-label={t('badges.title')}
            />
            <Text role="status" size="xs" c="dimmed">
              {t('badges.progress', { savedCount, totalCount })}
            </Text>
          </Stack>
        </>
      )}
      <Group justify="flex-end" gap="xs">
        <Button variant="default" onClick={onClose}>
          {t('components:cancel')}
        </Button>
        <Button
          data-autofocus
          loading={isPending}
          onClick={() => saveFilesFrom(savedFileCount)}
        >
          {t(savedFileCount > 0 ? 'badges.continue' : 'badges.download')}
        </Button>
      </Group>
    </Stack>
  );
}
