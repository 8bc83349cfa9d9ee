import {createRequire} from 'node:module';
import {type Font, openSync} from 'fontkit';

/** Font files, named as modules. */
export interface Typefaces {
  text: string;
  machine: string;
}

export const TEXT_FONTS = [
  '@fontsource/arimo/files/arimo-latin-700-normal.woff2',
  '@fontsource/arimo/files/arimo-latin-400-normal.woff2',
  '@fontsource/roboto-condensed/files/roboto-condensed-latin-700-normal.woff2',
  '@fontsource/source-sans-3/files/source-sans-3-latin-600-normal.woff2',
];
export const MACHINE_FONT = '@fontsource/b612-mono/files/b612-mono-latin-400-normal.woff2';
export const ARABIC_FONT = '@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-400-normal.woff2';

export const openFont = (file: string): Font => openSync(createRequire(import.meta.url).resolve(file)) as Font;

export interface Placement {
  x: number;
  y: number;
  size: number;
  /** Which part of the text stands at `x`: 0 for its left end, 0.5 for its middle, 1 for its right end. */
  anchor?: number;
  /** Longer text is narrowed to this. */
  maxWidth?: number;
}

export const widthOf = (font: Font, text: string, size: number): number => (font.layout(text).advanceWidth * size) / font.unitsPerEm;

/** Text as SVG outlines, so that the picture does not depend on the machine's fonts. */
export function outline(font: Font, text: string, {x, y, size, anchor = 0, maxWidth = Infinity}: Placement): string {
  const {glyphs, positions, advanceWidth} = font.layout(text);
  const scale = size / font.unitsPerEm;
  const width = Math.min(advanceWidth * scale, maxWidth);
  let pen = 0;
  const paths = positions.map(({xAdvance, xOffset, yOffset}, index) => {
    const path = glyphs[index]?.path.translate(pen + xOffset, yOffset).toSVG();
    pen += xAdvance;
    return path;
  });
  return `<path transform="translate(${x - anchor * width} ${y}) scale(${width / advanceWidth} ${-scale})" d="${paths.join('')}"/>`;
}
