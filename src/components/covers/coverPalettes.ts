/** Shades of one hue, from the back of a scene to its front. */
export interface CoverPalette {
  sky: string;
  background: string;
  midground: string;
  foreground: string;
}

export interface CoverSceneProps {
  palette: CoverPalette;
}

function createPalette(
  sky: string,
  background: string,
  midground: string,
  foreground: string,
): CoverPalette {
  return { sky, background, midground, foreground };
}

export const coverPalettes = {
  mint: {
    light: createPalette('#D1FAE5', '#A7F3D0', '#6EE7B7', '#34D399'),
    dark: createPalette('#0F3026', '#134434', '#165A43', '#177052'),
  },
  amber: {
    light: createPalette('#FEF3C7', '#FDE68A', '#FCD34D', '#FBBF24'),
    dark: createPalette('#1E2440', '#2F3660', '#8F6A2A', '#B07F26'),
  },
  violet: {
    light: createPalette('#E0DEFF', '#C2BCFF', '#8678F9', '#6D60FF'),
    dark: createPalette('#25225A', '#39348A', '#463EB0', '#5447D6'),
  },
  blue: {
    light: createPalette('#E0F2FE', '#BAE6FD', '#7DD3FC', '#38BDF8'),
    dark: createPalette('#0D2A42', '#123B5C', '#15507A', '#17679A'),
  },
  rose: {
    light: createPalette('#FFE4E6', '#FECDD3', '#FDA4AF', '#FB8C9B'),
    dark: createPalette('#331A42', '#4A245C', '#6B2F72', '#8A3A80'),
  },
};

export type CoverHue = keyof typeof coverPalettes;
