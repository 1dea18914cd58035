import { artworkPaths } from '@damla/common/artworkPaths';
import type { Language } from '@damla/common/languages';
import { toAsciiDigits } from '@damla/common/numbers';
import { palette } from '@damla/common/palette';
import moment from 'moment';
import {
  FlexWidget,
  type FlexWidgetStyle,
  type HexColor,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';
import type { WidgetCard, WidgetSnapshot } from '../../services';
import { spacingScale } from '../../theme/spacingScale';
import { createTextStyles, type TextVariant } from '../../theme/textStyles';

// Android redraws a widget every 30 minutes at best, which would falsify a shorter countdown.
const MIN_COUNTDOWN_MS = 3 * 60 * 60 * 1000;
const TEXT_COLOR = palette.light.colors.onFill as HexColor;
const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48"><path fill="${TEXT_COLOR}" fill-rule="evenodd" d="${artworkPaths.drop} ${artworkPaths.dropHeart}"/></svg>`;

interface AndroidWidgetCardProps {
  card: WidgetCard;
  snapshot: WidgetSnapshot;
  backgroundColor: string;
}

function formatHeadline(
  { countdownTo, headline }: WidgetCard,
  language: Language,
): string | undefined {
  return countdownTo && countdownTo - Date.now() >= MIN_COUNTDOWN_MS
    ? toAsciiDigits(moment(countdownTo).locale(language).fromNow())
    : headline;
}

/** The library calls this outside React and draws a bitmap: no hooks, and no automatic mirroring. */
export function AndroidWidgetCard({
  card,
  snapshot: { language, direction },
  backgroundColor,
}: AndroidWidgetCardProps) {
  const isRightToLeft = direction === 'rtl';
  const textAlign = isRightToLeft ? 'right' : 'left';
  const textStyles = createTextStyles(language);
  const headline = formatHeadline(card, language);
  const cardStyle: FlexWidgetStyle = {
    ...styles.card,
    alignItems: isRightToLeft ? 'flex-end' : 'flex-start',
    backgroundColor: backgroundColor as HexColor,
  };
  const logo = <SvgWidget svg={LOGO_SVG} style={styles.logo} />;
  const renderText = (text: string, variant: TextVariant, maxLines = 1) => (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      style={{ ...textStyles[variant], color: TEXT_COLOR, textAlign }}
    />
  );

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: card.url }}
      accessibilityLabel={[card.caption, headline, card.title, card.detail]
        .filter(Boolean)
        .join('. ')}
      style={cardStyle}
    >
      <FlexWidget style={styles.captionRow}>
        {!isRightToLeft && logo}
        {renderText(card.caption, 'captionStrong')}
        {isRightToLeft && logo}
      </FlexWidget>
      <FlexWidget style={styles.spacer} />
      {headline && renderText(headline, 'title')}
      {renderText(card.title, 'labelStrong', 2)}
      {renderText(card.detail, 'caption', 2)}
    </FlexWidget>
  );
}

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    padding: spacingScale.md,
    borderRadius: 24,
  },
  captionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGap: spacingScale.xs,
  },
  logo: { width: 16, height: 16 },
  spacer: { flex: 1 },
} satisfies Record<string, FlexWidgetStyle>;
