/** The one font of the map style. Its name is part of glyph URLs and file paths. */
export const LABEL_FONT = 'noto-sans';
