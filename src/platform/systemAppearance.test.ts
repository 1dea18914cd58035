import { Appearance } from 'react-native';
import { systemAppearance } from './systemAppearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])(
  'the %s appearance sets the colour scheme to %s',
  (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    systemAppearance.applyAppearance(appearance);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  },
);
