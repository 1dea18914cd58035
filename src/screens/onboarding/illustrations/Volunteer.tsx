import { Circle, G, Path } from 'react-native-svg';
import {
  getPlacementTransform,
  type ScenePartProps,
} from '../../../components/illustrations/placement';
import { useTheme } from '../../../theme/useTheme';

const ARM_PATHS = {
  oneArmOut: 'M-18-86-28-54M18-86 32-66 43-62',
  bothArmsOut: 'M-18-86-30-64-39-58M18-86 30-64 39-58',
  waving: 'M18-86 34-100 38-122M-18-86-32-66-43-62',
};

interface VolunteerProps extends Omit<ScenePartProps, 'color'> {
  pose: keyof typeof ARM_PATHS;
  shirtColor: string;
  skinColor: string;
  hairColor: string;
}

/** The origin is between the feet; the unscaled height is 133. */
export function Volunteer({
  pose,
  shirtColor,
  skinColor,
  hairColor,
  ...placement
}: VolunteerProps) {
  const { artwork } = useTheme();

  return (
    <G
      transform={getPlacementTransform(placement)}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d="M-8-50-10-3M8-50 11-3"
        stroke={artwork.trousers}
        strokeWidth={14}
      />
      <Path d={ARM_PATHS[pose]} stroke={skinColor} strokeWidth={9} />
      <Path
        d="M-19-88q19-14 38 0l-2 42h-34Z"
        fill={shirtColor}
        stroke={shirtColor}
        strokeWidth={4}
      />
      <Circle cy={-116} r={17} fill={hairColor} />
      <Circle cy={-111} r={13.5} fill={skinColor} />
      <Path
        d="M-14-115q10-1 16-9 4 7 12 9-1-15-14-15t-14 15Z"
        fill={hairColor}
      />
      <Path d="M-4-106q4 4 8 0" stroke={artwork.ink} strokeWidth={1.6} />
      <Circle cx={-5} cy={-112} r={1.4} fill={artwork.ink} />
      <Circle cx={5} cy={-112} r={1.4} fill={artwork.ink} />
    </G>
  );
}
