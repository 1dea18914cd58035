const fontUrls = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

/** Register each font under its file name, as iOS and Android do. */
export function loadFonts(): void {
  for (const [path, url] of Object.entries(fontUrls)) {
    const family = path.replace(/^.*\/|\.ttf$/g, '');
    document.fonts.add(new FontFace(family, `url(${url})`));
  }
}
