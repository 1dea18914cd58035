import { Circle, G, Path } from 'react-native-svg';
import { Drop } from '../../../components/illustrations/Drop';
import { getPlacementTransform } from '../../../components/illustrations/placement';
import { Scene } from '../../../components/illustrations/Scene';
import { useTheme } from '../../../theme/useTheme';

export function MembersIllustration() {
  const { artwork } = useTheme();
  const people = [
    {
      x: 64,
      scale: 0.82,
      shirt: artwork.amber,
      skin: artwork.skinDark,
      hair: artwork.hairBlack,
    },
    {
      x: 156,
      scale: 0.82,
      shirt: artwork.green,
      skin: artwork.skinLight,
      hair: artwork.hairBrown,
    },
    {
      x: 110,
      scale: 1,
      shirt: artwork.violet,
      skin: artwork.skinMedium,
      hair: artwork.hairBlack,
    },
  ];

  return (
    <Scene>
      {people.map(({ x, scale, shirt, skin, hair }) => (
        <G key={x} transform={getPlacementTransform({ x, y: 129, scale })}>
          <Path d="M-30 0v-8a30 28 0 0 1 60 0v8Z" fill={shirt} />
          <Circle cy={-54} r={16} fill={skin} />
          <Path d="M-16-54a16 17 0 0 1 32 0C8-63-8-63-16-54Z" fill={hair} />
          <Path
            d="M-6-54v1M6-54v1M-5-47q5 4 10 0"
            stroke={artwork.hairBlack}
            strokeWidth={2}
          />
        </G>
      ))}
      <Drop x={92} y={14} scale={0.75} color={artwork.rose} />
    </Scene>
  );
}
