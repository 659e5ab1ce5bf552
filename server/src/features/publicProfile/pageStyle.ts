import {LIGHT} from '@group-fitness/domain/palette';

export const PAGE_STYLE = `main{padding-top:5.5rem}
section:first-child{text-align:center}
b{display:block;font-size:2rem;line-height:1.2;font-weight:600}
.face{display:grid;place-items:center;width:8rem;height:8rem;margin:-5.25rem auto .75rem;border:6px solid ${LIGHT.card};border-radius:50%;background:${LIGHT.actionSoft};color:${LIGHT.action};font-size:2.5rem;font-weight:600}
.streak{margin-top:.75rem;font-weight:600}
.streak b{font-size:4rem;color:${LIGHT.action}}
.streak svg{width:3rem;vertical-align:-.1rem}
ul{display:grid;gap:12px;padding:0;list-style:none;text-align:center;font-size:.875rem}
.pair{grid-template-columns:repeat(auto-fit,minmax(7rem,1fr))}
.pair li{padding:1rem;border-radius:20px;background:${LIGHT.tile}}
.pair li:first-child{color:${LIGHT.inverse};background:${LIGHT.action}}
.medals{grid-template-columns:repeat(auto-fill,minmax(5.75rem,1fr))}
.medals svg{display:block;width:4rem;margin:0 auto .4rem}`;
