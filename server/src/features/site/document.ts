// The frame of every page that needs no app and no script.
import {LIGHT} from '@group-fitness/domain/palette';
import {BRAND, BRAND_MARK} from './brand';
import {PAGE_FONTS} from './fonts';

export const HTML = 'text/html; charset=utf-8';

export const escape = (text: string): string =>
  text.replace(/[&<>"']/g, mark => `&#${mark.charCodeAt(0)};`);

export const icon = (drawing: string): string =>
  `<svg viewBox="0 0 24 24" aria-hidden="true">${drawing}</svg>`;

const FAVICON = encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${BRAND_MARK}</svg>`,
);

const fontFaces = PAGE_FONTS.map(
  ({weight, range, address}) =>
    `@font-face{font-family:Poppins;font-weight:${weight};font-display:swap;src:url(${address});unicode-range:${range}}`,
);

const STYLE = `${fontFaces.join('')}
*{box-sizing:border-box;margin:0}
body{min-height:100vh;font:1rem/1.5 Poppins,system-ui,sans-serif;color:${LIGHT.text};background:linear-gradient(${LIGHT.backdropTop} 4rem,${LIGHT.action} 15rem,${LIGHT.backdropHaze} 28rem,${LIGHT.page} 44rem)}
header{padding:.4rem 1.1rem;font-weight:600;background:${LIGHT.text};border-radius:0 0 25px 25px;box-shadow:0 4px ${LIGHT.headerEdge}}
header a{padding:.7rem 0;color:${LIGHT.inverse};text-decoration:none;display:flex;gap:.6rem;align-items:center;max-width:31rem;margin:auto}
header svg{width:1.5rem}
main{display:grid;gap:12px;grid-template-columns:minmax(0,1fr);max-width:34rem;margin:auto;padding:1.5rem 10px 0}
section{padding:1.25rem;background:${LIGHT.card};border-radius:25px}
h1{font-size:min(1.5rem,10vw);line-height:1.35;font-weight:600;overflow-wrap:anywhere;overflow:hidden}
h2{margin-bottom:.75rem;font-size:1rem;font-weight:600}
.note{font-size:.875rem;color:${LIGHT.muted}}
a{color:${LIGHT.action}}
nav{display:flex;flex-wrap:wrap;justify-content:center;gap:0 1.25rem;padding:0 1rem;font-size:.875rem;background:${LIGHT.card};border-radius:25px}
nav a{padding:.75rem 0}
footer{max-width:34rem;margin:auto;padding:12px 10px 2rem}`;

/** `title` is text; `head` and `content` are markup. */
export function document(title: string, head: string, content: string): string {
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escape(title)} · ${BRAND}</title>
<link rel="icon" href="data:image/svg+xml,${FAVICON}"><style>${STYLE}</style>${head}</head>
<body><header><a href="/">${icon(BRAND_MARK)}${BRAND}</a></header><main>${content}</main>
<footer><nav><a href="/about/privacy">Privacy</a><a href="/about/contact">Contact</a></nav></footer></body></html>`;
}
