import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import type { ImpactCity } from '../../../api/generated';
import { useTheme } from '../../../theme/useTheme';
import { layOutBubbles, MAP_HEIGHT, MAP_WIDTH } from './bubbles';
import countryOutlines from './countryOutlines.json';
import { fitViewport, hasOverlap, projectCoordinates } from './projection';

const BORDER_WIDTH = 1;
const LABEL_FONT_SIZE = 11;
const LABEL_BASELINE = 14;

interface CityMapProps {
  cities: ImpactCity[];
  selectedCity?: ImpactCity;
}

export function CityMap({ cities, selectedCity }: CityMapProps) {
  const { artwork, colors, textStyles, tones } = useTheme();
  const focusedCities = selectedCity ? [selectedCity] : cities;
  const viewport = fitViewport(
    focusedCities.map(projectCoordinates),
    MAP_WIDTH / MAP_HEIGHT,
  );
  const scale = MAP_WIDTH / viewport.width;
  const bubbles = layOutBubbles(
    [...new Set([...focusedCities, ...cities])],
    viewport,
  );

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <G
        transform={`scale(${scale}) translate(${-viewport.x} ${-viewport.y})`}
        fill={artwork.paper}
        stroke={artwork.outline}
        strokeWidth={BORDER_WIDTH / scale}
        strokeLinejoin="round"
      >
        {countryOutlines.map(
          (outline, index) =>
            hasOverlap(outline, viewport) && (
              <Path key={index} d={outline.path} />
            ),
        )}
      </G>
      {bubbles.map(({ city, x, y, radius }) => (
        <G
          key={city.id}
          fill={city === selectedCity ? artwork.rose : tones.brand.accent}
        >
          <Circle cx={x} cy={y} r={radius} opacity={0.25} />
          <Circle
            cx={x}
            cy={y}
            r={radius / 2}
            stroke={artwork.white}
            strokeWidth={1.5}
          />
        </G>
      ))}
      {bubbles.map(
        ({ city, x, labelBounds }) =>
          labelBounds && (
            <G key={city.id}>
              <Rect
                {...labelBounds}
                rx={labelBounds.height / 2}
                fill={colors.inverse}
              />
              <Text
                x={x}
                y={labelBounds.y + LABEL_BASELINE}
                textAnchor="middle"
                fontFamily={textStyles.captionStrong.fontFamily}
                fontSize={LABEL_FONT_SIZE}
                fill={colors.onInverse}
              >
                {city.name}
              </Text>
            </G>
          ),
      )}
    </Svg>
  );
}
