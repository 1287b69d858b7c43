import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

document.fonts.add(
  new FontFace('Inter', `url("${interUrl}")`, {
    weight: '100 900',
    display: 'swap',
  }),
);

export const FONT_FAMILY = 'Inter, system-ui, sans-serif';
