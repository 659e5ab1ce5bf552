// From packages, so that the source and the bundle find the same files on any server.
import {createRequire} from 'node:module';

export const packages = createRequire(import.meta.url);

export const fontFile = (family: string, cut: string): string =>
  packages.resolve(`@fontsource/${family}/files/${family}-${cut}`);

const SUBSETS = {
  'latin-ext': 'U+0100-02FF,U+1E00-1EFF',
  latin: 'U+0000-00FF,U+0131,U+0152-0153,U+2000-206F',
};

export const PAGE_FONTS = [400, 600].flatMap(weight =>
  Object.entries(SUBSETS).map(([subset, range]) => {
    const cut = `${subset}-${weight}-normal.woff2`;
    return {
      weight,
      range,
      address: `/site/fonts/${cut}`,
      file: fontFile('poppins', cut),
    };
  }),
);
