/** SVG path data of the shapes that the app's and the panel's illustrations share. */
export const artworkPaths = {
  backdrop: 'M20 130C-4 60 50 20 96 30 140-10 226 30 202 130Z',
  cloud: 'M0 0a9 9 0 0 1 11-9 14 14 0 0 1 27-2A11 11 0 0 1 52 0Z',
  treeCrown: 'M0-62c14 0 20 22 20 32S11-12 0-12-20-20-20-30-14-62 0-62Z',
  treeTrunk: 'M0 0v-40M0-22l9-9M0-29l-8-8',
  drop: 'M24 3C19 10 8 20 8 30a16 16 0 0 0 32 0C40 20 29 10 24 3Z',
  dropHeart:
    'M24 38c-5-3.6-8-6.3-8-9.7a4.3 4.3 0 0 1 8-2.2 4.3 4.3 0 0 1 8 2.2c0 3.4-3 6.1-8 9.7Z',
};
