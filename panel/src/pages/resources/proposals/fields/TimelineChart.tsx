import { Box, Flex, Text, Title } from '@mantine/core';
import { range } from '@mantine/hooks';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActivityRow } from '../../../../api/generated';
import { useDraft } from '../draft/useDraft';
import classes from '../editor/editor.module.css';

const MIN_MONTH_COUNT = 6;
const MAX_LABEL_COUNT = 18;

function getEndMonth({ startMonth, monthCount }: ActivityRow): number {
  return startMonth + monthCount - 1;
}

/** Hidden from screen readers, since the fields above it hold the same values. */
export function TimelineChart() {
  const { t } = useTranslation('proposals');
  const { proposal, content } = useDraft();
  const lastAllowedMonth = proposal.grant?.maxDurationMonths ?? Infinity;
  const monthCount = Math.max(
    MIN_MONTH_COUNT,
    ...content.activities.map(getEndMonth),
  );
  const labelInterval = Math.ceil(monthCount / MAX_LABEL_COUNT);
  const getWidth = (months: number) => `${(months / monthCount) * 100}%`;

  return (
    <Box aria-hidden className={classes.timeline} mt="xs">
      <Title order={3}>{t('timeline.title')}</Title>
      <Flex>
        {range(1, monthCount).map(month => (
          <Text
            key={month}
            size="xs"
            c="dimmed"
            ta="center"
            w={getWidth(1)}
            textWrap="nowrap"
          >
            {(month - 1) % labelInterval === 0 && month}
          </Text>
        ))}
      </Flex>
      {content.activities.map(activity => (
        <Fragment key={activity.id}>
          <Text size="xs" c="neutral" truncate>
            <bdi>{activity.description}</bdi>
          </Text>
          <div className={classes.track}>
            <Box
              className={classes.bar}
              data-overrun={getEndMonth(activity) > lastAllowedMonth}
              ms={getWidth(activity.startMonth - 1)}
              w={getWidth(activity.monthCount)}
            />
          </div>
        </Fragment>
      ))}
    </Box>
  );
}
