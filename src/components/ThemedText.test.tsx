import { act, screen } from '@testing-library/react-native';
import { renderComponent } from '../../dev/testing/renderComponent';
import { ThemedText } from './ThemedText';

test.each([
  [{ variant: 'body' }, 28],
  [{ variant: 'display' }, 40],
  [{ variant: 'body', maxFontSizeMultiplier: 1.5 }, 21],
  [{ variant: 'body', allowFontScaling: false }, 14],
])(
  'at a font scale of 2, text with %j has the size %i',
  async (props, fontSize) => {
    const { services } = await renderComponent(
      <ThemedText {...props}>Hello</ThemedText>,
    );

    act(() => services.textScaling.store.setState({ fontScale: 2 }));

    expect(screen.getByText('Hello')).toHaveStyle({ fontSize });
  },
);
