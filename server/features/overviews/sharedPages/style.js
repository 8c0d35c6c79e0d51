// The measures are those of the app's components, so that nothing moves when it takes over.
// e2e/sharedLink.test.js compares the two.
import { FACES, PHONE_WIDTH, THUMB, corner, gap, palette, tint } from '@pelota/rules/screens/look';
import { markup } from '../../../services/page.js';

const { x1, x2, x3, x4, x5 } = gap;

/** Outfit's own, so that a line is as high in the system's font, which shows until Outfit comes. */
const LINE_HEIGHT = 1.26;
const TONES = ['bright', 'muted', 'faint', 'brand', 'brandDeep', 'onBrand', 'outline'];
const TINTS = { brand: 0.1, good: 0.15, bad: 0.15, caution: 0.15, neutral: 0.15, muted: 0.15 };

/** Lettering follows the browser's text size, as the app's does. */
const rem = pixels => markup`${pixels / 16}rem`;
const family = ({ weight }) => markup`Outfit-${weight},system-ui,sans-serif`;

const lettering = Object.entries(FACES).map(
  ([kind, { weight, size, lineHeight = Math.round(size * LINE_HEIGHT), ...more }]) =>
    markup`.${kind}{font:${rem(size)}/${rem(lineHeight)} ${family({ weight })};
text-transform:${more.textTransform ?? 'none'};letter-spacing:${more.letterSpacing ?? 0}px}`,
);

const colours = [
  [...new Set([...TONES, ...Object.keys(TINTS)])].map(
    tone => markup`.${tone}{color:${palette[tone]}}.edge-${tone}{--edge:${palette[tone]}}`,
  ),
  Object.entries(TINTS).map(
    ([tone, share]) => markup`.tinted.${tone}{background:${tint(tone, share)}}`,
  ),
];

const frame = markup`
*{box-sizing:border-box;margin:0;min-width:0}
p,h1,h2{white-space:pre-wrap;overflow-wrap:break-word;max-width:100%}
b,th{font-weight:400}
.column{width:100%;max-width:${PHONE_WIDTH}px;margin:0 auto}
.fill{flex:1}
.centred,.words,.cards{display:flex;flex-direction:column;gap:${x1}px}
.centred{align-items:center;text-align:center}
header{display:flex;align-items:center;gap:${x3}px;flex:none;min-height:64px;padding:${x2}px ${x4 + THUMB + x3}px ${x2}px ${x4}px}
header img{width:${THUMB}px;height:${THUMB}px}
header p{white-space:nowrap;overflow:hidden;text-overflow:ellipsis}
h1{display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:2;overflow:hidden}
h2.section{display:flex;align-items:center;min-height:${THUMB}px}
#shared-scroller{flex:1;display:grid;align-content:start;grid-auto-rows:max-content;gap:${x3}px;padding:${x4}px;overflow-y:auto}
.tabs{background:${palette.raised}}
.tabs div,.pills div{display:flex;overflow:hidden}
.tabs p,.pills p{display:grid;place-items:center;flex:none}
.tabs p{flex-grow:1;min-height:48px;padding:0 ${x2}px;border-bottom:3px solid ${palette.raised}}
.tabs .chosen{border-color:${palette.brand}}
.pills div{gap:${x2}px;padding:${x2}px ${x4}px 0}
.pills p{min-height:${THUMB}px;padding:0 ${x4}px;border:1px solid ${palette.line};border-radius:22px;background:${palette.raised}}
.pills .chosen{border-color:${palette.brand};background:${palette.brand};scroll-initial-target:nearest;scroll-snap-align:center}
.stages{margin:-${x2}px 0 ${x2}px}
.card{padding:14px;border:1px solid ${palette.hairline};border-radius:${corner.card}px;background:${palette.card}}
.edged{border-left:3px solid var(--edge);border-radius:${corner.match}px}
.rowCard{display:flex;align-items:center;gap:${x3}px}
.rowCard p+p{margin-top:2px}
.tile{width:${THUMB}px;height:${THUMB}px;border-radius:${corner.match}px}
.badge{padding:${x1}px ${x2}px;border-radius:${corner.badge}px}
.badge.tinted.brand{background:${tint('brand', 0.15)}}
.disc{display:grid;place-items:center;flex:none;width:var(--size);height:var(--size);border-radius:50%;font-family:${family(FACES.label)}}
.ringed{border:3px solid var(--edge)}
.form{display:flex;gap:2px}`;

const table = markup`
table,thead,tbody{display:block}
table{margin:0 -${x1}px;border-radius:${corner.card}px;background:${palette.card};overflow:hidden}
tr{position:relative;display:flex;flex-wrap:wrap;align-items:center;padding:0 ${x1}px}
tr::before{content:"";position:absolute;inset:0 auto 0 0;width:3px;background:var(--edge)}
tr:nth-child(even){background:${palette.raised}}
thead tr{padding-block:${x3}px;background:${palette.brandDeep}}
.faded::before{opacity:.4}
td,th{width:calc(var(--width)*${rem(1)});padding:0;text-align:center}
.place{flex:none;width:${rem(26)};margin-right:2px;text-align:center}
.who{flex:1;text-align:left}
tbody .who{display:grid;align-content:center;min-height:${THUMB}px;padding:${x1}px 0}
.trend{display:flex;flex-wrap:wrap;align-items:center;width:100%;padding-bottom:10px;text-align:left}
.trend .note{margin-left:auto;padding-right:${x1 + 16}px}
.movement{display:block;font:11px/14px ${family(FACES.label)}}
.movement::before{content:"";display:inline-block;width:9px;height:8px;margin-right:2px;background:currentColor;clip-path:polygon(50% 0,100% 100%,0 100%)}
.movement.bad::before{rotate:180deg}
.awaited{margin:${x1}px -${x1}px 0;padding:${x3}px ${x3}px ${x3}px ${x3 + 16 + x2}px;border:1px dashed ${palette.line};border-radius:${corner.card}px}
.onward{padding:${x2}px 0}`;

const match = markup`
.spread{display:flex;flex-wrap:wrap;align-items:center;justify-content:space-between;gap:${x2}px}
.foot{min-height:18px;padding-right:${18 + x2}px}
.side{display:flex;align-items:center;min-height:${THUMB}px}
.side p{flex:1;padding:${x1}px 0}
.side .avatar{margin-right:${THUMB - 34}px}
.set{min-width:27.9px;font:18px ${family(FACES.body)};text-align:center}
b.set{font-family:${family(FACES.label)}}
.top{gap:${x2}px;padding-block:${x5}px;border-radius:${corner.control}px}
.sides{position:relative;display:flex;align-self:stretch;gap:${x5}px;margin:${x2}px 0}
.headline{position:absolute;inset:${x2}px 0 auto}
.headline :first-child{font-family:${family(FACES.figure)}}`;

const profile = markup`
.identity{display:flex;align-items:center;gap:${x4}px}
.person{gap:${x2}px;padding-bottom:${x2}px}
.cards{gap:${x2}px}
.seasons{margin:0 -${x4}px}
.meter{border-radius:${corner.round}px;background:${palette.line};overflow:hidden}
.meter div{height:5px;background:${palette.brand}}
.counters{display:flex;padding-inline:0;border-radius:${corner.control}px;text-align:center}
.counters div{padding:0 2px}
.counters div+div{border-left:1px solid ${palette.line}}
.pairs{display:flex;gap:${x2}px}
.pairs>*{flex:1}
.pairs>:last-child{flex:1.35}
.picture{width:100%;aspect-ratio:16/9;object-fit:cover;border-radius:${corner.key}px;background:${palette.raised}}`;

/** As the app's `useNarrow`, for a small screen or large text. */
const narrow = markup`
@media (max-width:${339 / 16}em){.pairs{flex-direction:column}.pairs>.card.counters{flex:none}}
@media (max-width:${309 / 16}em){
tbody .who{flex-basis:calc(100% - ${rem(26)} - 2px)}
thead .place,thead .who,.side .avatar,.identity .avatar,.rowCard>:first-child{display:none}
tr>[style]{flex:var(--width) 1 auto;width:auto}
td[style]{align-content:center;min-height:${THUMB}px}
.sides{flex-direction:column;gap:${x5}px}
.headline{position:static}}`;

// not-a-message
/** Keeps rules off the app underneath. Older phones cannot nest them. */
const scoped = ({ text }) =>
  text.replace(/([^{}]+)\{/g, (opening, selectors) =>
    selectors.includes('@') ? opening : `#shared ${selectors.split(',').join(',#shared ')}{`,
  );

const cover = markup`#shared{position:fixed;inset:0;z-index:1;display:flex;flex-direction:column;
background:${palette.page};color:${palette.bright}}`;

export const STYLE =
  cover.text + scoped(markup`${[frame, table, match, profile, lettering, colours, narrow]}`);
