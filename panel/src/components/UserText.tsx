import { Anchor, Text } from '@mantine/core';
import { useDisclosure, useElementSize } from '@mantine/hooks';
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
  const { ref, height } = useElementSize();
  const [isExpanded, { toggle }] = useDisclosure();
  const collapsedHeight = collapsedLineCount * LINE_HEIGHT;

  return (
    <div>
      <Text
        component="div"
        c="neutral"
        lh={1.5}
        mah={isExpanded ? undefined : collapsedHeight}
        style={textStyle}
      >
        <div ref={ref}>
          <bdi>{text}</bdi>
        </div>
      </Text>
      {height > collapsedHeight && (
        <Anchor
          component="button"
          type="button"
          aria-expanded={isExpanded}
          onClick={toggle}
        >
          {t(isExpanded ? 'showLess' : 'showMore')}
        </Anchor>
      )}
    </div>
  );
}

const textStyle = {
  overflow: 'hidden',
  whiteSpace: 'pre-line',
  overflowWrap: 'anywhere',
} as const;
