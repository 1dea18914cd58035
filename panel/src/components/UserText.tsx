import { Spoiler, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

const LINE_HEIGHT = 21;

/** Paragraphs that a user wrote, collapsed when they are long. */
export function UserText({
  text,
  collapsedLineCount = 2,
}: {
  text: string;
  collapsedLineCount?: number;
}) {
  const { t } = useTranslation('components');

  return (
    <Spoiler
      maxHeight={collapsedLineCount * LINE_HEIGHT}
      showLabel={t('showMore')}
      hideLabel={t('showLess')}
    >
      <Text c="neutral" lh={1.5} style={textStyle}>
        <bdi>{text}</bdi>
      </Text>
    </Spoiler>
  );
}

const textStyle = { whiteSpace: 'pre-line', overflowWrap: 'anywhere' } as const;
