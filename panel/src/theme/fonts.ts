const WEIGHTS_BY_STYLE_NAME: Record<string, string> = {
  Regular: '400',
  Medium: '500',
  SemiBold: '600',
  Bold: '700',
};

const PRELOADED_WEIGHTS = [400, 500, 600];

const urlsByPath = import.meta.glob<string>('../../../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

/** Declare each `<family>-<style>.ttf`. The browser downloads only those that a page uses. */
export function registerFonts(): void {
  for (const [path, url] of Object.entries(urlsByPath)) {
    const [family, styleName] = path.replace(/^.*\/|\.ttf$/g, '').split('-');
    const weight = WEIGHTS_BY_STYLE_NAME[styleName];
    document.fonts.add(
      new FontFace(family, `url(${url})`, { weight, display: 'swap' }),
    );
  }
}

/** Otherwise the downloads start only after the first layout, which is then repeated. */
export function preloadFonts(family: string): void {
  for (const weight of PRELOADED_WEIGHTS) {
    // A failed download leaves the fallback font in place.
    document.fonts.load(`${weight} 1rem ${family}`).catch(() => null);
  }
}
