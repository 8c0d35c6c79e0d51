// The app's components, as far as a page that nobody can tap needs them.
import { FORM_LETTERS, FORM_TONES, describeForm } from '@pelota/rules/screens/profile';
import { initialsOf } from '@pelota/rules/text/initials';
import { markup } from '../../../services/page.js';

/** `kind` names the lettering and `tone` a colour, as in the app. Gives nothing for no words. */
export const text = (kind, tone, words) => words && markup`<p class="${kind} ${tone}">${words}</p>`;

export const note = (words, tone = 'muted') => text('note', tone, words);

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const section = title => markup`<h2 class="section">${title}</h2>`;

export const badge = mark =>
  mark && markup`<p class="badge tinted tag ${mark.tone}">${mark.title}</p>`;

/** `ring` is the tone of a ring around the initials. */
export const avatar = (name, size, ring) =>
  markup`<b class="avatar disc tinted brand ${ring && markup`ringed edge-${ring}`}" aria-hidden="true"
style="--size:${size}px;font-size:${Math.round(size * 0.36)}px">${initialsOf(name)}</b>`;

export const formCircles = (form, size = 18) =>
  form &&
  markup`<div class="form" role="img" aria-label="${describeForm(form)}"
style="--size:${size}px;font-size:${Math.max(11, size / 2)}px">${[...form].map(
    letter => markup`<b class="disc tinted ${FORM_TONES[letter]}">${FORM_LETTERS[letter]}</b>`,
  )}</div>`;

export const rowCard = ({
  title,
  detail,
  edge,
  lead = markup`<i class="tile tinted brand"></i>`,
}) =>
  markup`<div class="card rowCard ${edge && markup`edged edge-${edge}`}">${lead}
<div class="fill">${text('name', 'bright', title)}${note(detail)}</div></div>`;

const strip = (kind, tone) => (titles, chosen) =>
  markup`<div class="${kind}" aria-hidden="true"><div class="column">${titles.map((title, index) =>
    index === chosen
      ? markup`<p class="label ${tone} chosen">${title}</p>`
      : text('cell', 'muted', title),
  )}</div></div>`;

/** Each takes its options' titles, and the index of the chosen one. */
export const pills = strip('pills', 'onBrand');
export const tabs = strip('tabs', 'brand');

/** A screen's frame, with the logo where the app has its way back. `above` stays put as `content` scrolls. */
export const screen = ({ title, subtitle, above }, content) =>
  markup`<header class="column"><img src="/app/icon.svg" alt="">
<div class="fill"><h1 class="heading">${title}</h1>${note(subtitle)}</div></header>
${above}<div id="shared-scroller" class="column">${content}</div>`;
