@import '@picocss/pico/css/pico.amber.min.css';

@font-face {
  font-family: Outfit;
  src: url('../../mobile/src/assets/fonts/Outfit-Regular.ttf');
}
@font-face {
  font-family: Outfit;
  font-weight: 600 800;
  src: url('../../mobile/src/assets/fonts/Outfit-Bold.ttf');
}

:root[data-theme='dark'] {
  --pico-font-family: Outfit, system-ui, sans-serif;
  --pico-font-size: 94%;
  --pico-border-radius: 10px;
  --pico-form-element-spacing-vertical: 0.5rem;
  --pico-background-color: #000;
  --pico-card-background-color: #161616;
  --pico-card-sectioning-background-color: #161616;
  --pico-form-element-background-color: #111;
  --pico-form-element-active-background-color: #111;
  --pico-form-element-border-color: #4a4f57;
  --pico-form-element-placeholder-color: #8a95a5;
  --pico-color: #fff;
  --pico-muted-color: #a0aab5;
  --pico-primary: #fc0;
  --pico-primary-background: #fc0;
  --pico-primary-hover-background: #e6b800;
  --pico-secondary: #a0aab5;
  --pico-del-color: #ff5252;
}

.office {
  display: grid;
  grid-template-columns: 14rem minmax(0, 1fr);
  min-height: 100vh;
}
.office > aside {
  padding: 1.5rem;
  background: #111;
}
.office > aside li {
  padding-block: 0.35rem;
}
.office > aside a {
  color: var(--pico-muted-color);
}
.office > aside a[aria-current='page'] {
  color: var(--pico-primary);
  font-weight: 700;
  text-decoration: none;
}
.office > main {
  max-width: 84rem;
  padding: 1.5rem 2rem;
}
.gate {
  max-width: 26rem;
  margin: 14vh auto;
  padding: 1rem;
}

h1 {
  font-size: 1.75rem;
}
h2 {
  font-size: 1.25rem;
}
h3 {
  font-size: 1.05rem;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(19rem, 100%), 1fr));
  gap: 0 1rem;
}

.tiles fieldset select {
  margin-bottom: 0.4rem;
}

.counts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(17rem, 100%), 1fr));
  gap: 0.6rem;
  margin-bottom: 1.75rem;
  padding: 0;
}
.counts li {
  margin: 0;
  list-style: none;
}
.counts a {
  display: flex;
  align-items: center;
  gap: 0.9rem;
  height: 100%;
  padding: 0.6rem 1rem;
  border: 1px solid transparent;
  border-radius: var(--pico-border-radius);
  background: #161616;
  color: #fff;
  line-height: 1.25;
  text-decoration: none;
}
.counts a:is(:hover, :focus-visible) {
  border-color: var(--pico-muted-color);
}
.counts a[aria-current] {
  border-color: var(--pico-primary);
}
.counts strong {
  min-width: 2.75rem;
  font-size: 1.75rem;
}
.counts .urgent strong {
  color: #ff8f00;
}
.days {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(11rem, 1fr));
  gap: 0.5rem;
}
.days input {
  margin: 0;
}
.grid.ends {
  align-items: end;
}

section {
  margin-bottom: 2.25rem;
}
.bar,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}
.bar {
  margin-bottom: 0.9rem;
}
.bar:empty {
  display: none;
}
.bar > :is(h1, h2) {
  flex: 1;
  margin: 0;
}
.bar > :is(input, select) {
  width: auto;
  min-width: 14rem;
  margin: 0;
}
:is(.bar, .actions) > button {
  width: auto;
  margin: 0;
}
td .actions {
  flex-wrap: nowrap;
  justify-content: flex-end;
  white-space: nowrap;
}
td .actions > button,
.chosen button {
  padding: 0.15rem 0.65rem;
  font-size: 0.9rem;
}
.rows {
  overflow-x: auto;
}
td,
th {
  padding-inline: 0.6rem;
  overflow-wrap: break-word;
}
thead th {
  color: var(--pico-muted-color);
  font-size: 0.85rem;
}
td time {
  white-space: nowrap;
}
.lines {
  white-space: pre-line;
}
.line {
  display: block;
}
.quiet {
  color: var(--pico-muted-color);
}
[role='alert'] {
  color: var(--pico-del-color);
}
.warning {
  display: block;
  color: #ff8f00;
}
form .warning {
  margin-bottom: 0.9rem;
}
.pinned {
  position: sticky;
  bottom: 1rem;
  align-items: center;
  justify-content: space-between;
  padding: 0.75rem 1rem;
  border: 1px solid #ff8f00;
  border-radius: var(--pico-border-radius);
  background: var(--pico-background-color);
}
.pinned p {
  flex: 1;
  margin: 0;
}
.day table {
  min-width: 58rem;
  table-layout: fixed;
}
.day thead th:nth-child(1) {
  width: 4.25rem;
}
.day thead th:nth-child(3) {
  width: 13rem;
}
.day thead th:nth-child(4) {
  width: 14rem;
}
.day tbody th {
  padding-block: 0.35rem;
  background: #161616;
}
.court,
.court label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.25rem 0.75rem;
}
.court {
  flex-wrap: wrap;
  font-weight: 700;
}
.court label {
  margin: 0 15.5rem 0 0;
  color: var(--pico-muted-color);
  font-weight: 400;
}
.court select {
  width: 12.8rem;
}
.day thead td {
  width: 15.5rem;
}
.day select {
  margin: 0;
  padding-block: 0.25rem;
}
.day select ~ small {
  display: block;
  margin: 0.2rem 0 0;
}
button.link {
  width: auto;
  margin: 0;
  padding: 0.15rem 0;
  border: 0;
  border-radius: 2px;
  background: none;
  color: var(--pico-muted-color);
  font-size: 0.875em;
  text-decoration: underline;
  text-underline-offset: 0.15em;
}
button.link:is(:hover, :focus-visible) {
  color: var(--pico-primary);
}
.score {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  justify-items: start;
  column-gap: 0.5rem;
  width: 11.8rem;
}
.score input:not([type]) {
  height: auto;
  margin: 0;
  padding: 0.25rem 0.5rem;
  padding-inline: 0.5rem !important;
  background-image: none;
}
.score small {
  grid-column: 1 / -1;
  white-space: normal;
}
.chosen {
  margin-bottom: 0.6rem;
}
dialog {
  outline: 0;
  text-align: left;
}
dialog :is(form, article) > .actions {
  justify-content: flex-end;
  margin-top: 1rem;
}
[role='alertdialog'] > article {
  max-width: 24rem;
}
.beside {
  display: flex;
  align-items: baseline;
  gap: 0.5rem;
}
summary {
  width: fit-content;
}
.facts th {
  width: 11rem;
}

button.danger,
button.danger[type='submit'] {
  --pico-primary: #ff5252;
  --pico-primary-hover: #ff8585;
  --pico-primary-background: #d32f2f;
  --pico-primary-border: #d32f2f;
  --pico-primary-hover-background: #b71c1c;
  --pico-primary-hover-border: #b71c1c;
  --pico-primary-inverse: #fff;
  --pico-primary-focus: #ff525280;
}

.menu > button {
  display: block;
  margin: 0;
  padding-inline: 0.7rem;
}
.menu svg {
  width: 1.1rem;
  height: 1.1rem;
}
td .menu > button {
  padding: 0.15rem 0.5rem;
  border-color: transparent;
  font-size: 0.9rem;
}
.menu:has(:popover-open) > button,
td .menu > button:hover {
  border-color: currentColor;
}
/* In a table it keeps its room, so that the rows' buttons stay in line. */
.menu:has([popover]:empty) {
  visibility: hidden;
}
.bar > .menu:has([popover]:empty) {
  display: none;
}
.menu [popover] {
  min-width: 11rem;
  padding: 0.3rem;
  border: 1px solid #ffffff26;
  border-radius: var(--pico-border-radius);
  background: #1a1a1a;
  box-shadow: 0 0.5rem 1.5rem #000;
}
/* Without this, a popover is in the middle of the window. */
@supports (position-area: bottom) {
  .menu [popover] {
    inset: auto;
    margin: 0.25rem 0;
    position-area: bottom span-left;
    position-try-fallbacks:
      flip-block,
      flip-inline,
      flip-block flip-inline;
  }
}
.menu [popover] > button {
  display: block;
  width: 100%;
  margin: 0;
  padding: 0.5rem 0.75rem;
  border: 0;
  border-radius: 6px;
  color: #fff;
  text-align: left;
  white-space: nowrap;
}
.menu [popover] > .danger {
  color: #ff8585;
}
.menu [popover] > button:is(:hover, :focus-visible) {
  background: #ffffff14;
}

.tabs {
  justify-content: flex-start;
  margin-bottom: 1.5rem;
  overflow-x: auto;
  border-radius: var(--pico-border-radius);
  background: #161616;
}
.tabs a {
  padding: 0.75rem 1.25rem;
  color: var(--pico-muted-color);
  text-decoration: none;
  white-space: nowrap;
}
.tabs a:hover {
  color: #fff;
}
.tabs a:focus-visible {
  border-radius: var(--pico-border-radius);
  outline: 2px solid #fff;
  outline-offset: -2px;
}
.tabs a[aria-current] {
  box-shadow: inset 0 -3px var(--pico-primary);
  color: var(--pico-primary);
  font-weight: 700;
}
.tabs small {
  display: inline;
  margin-left: 0.15rem;
  padding: 0.1rem 0.45rem;
  border-radius: 8px;
  background: color-mix(in srgb, currentColor 15%, transparent);
}

.callout {
  padding: 0.75rem 1rem;
  border-left: 3px solid var(--pico-primary);
  border-radius: var(--pico-border-radius);
  background: #1a1a1a;
}
.callout p {
  flex: 1 1 16rem;
  margin: 0;
}
@media (min-width: 50.01rem) {
  .next {
    position: sticky;
    bottom: 1rem;
  }
  html:has(.next) {
    scroll-padding-bottom: 6rem;
  }
}

@media (pointer: coarse) {
  td .actions > button,
  .menu button {
    min-width: 44px;
    min-height: 44px;
  }
}
@media (max-width: 50rem) {
  /* The menu goes above the page, and the account below it. */
  .office {
    display: flex;
    flex-direction: column;
  }
  .office > aside {
    display: contents;
  }
  .office > aside > * {
    width: auto;
    margin-inline: 1rem;
  }
  .office > aside > :first-child {
    margin-block: 1rem 0.25rem;
  }
  .office > aside > :is(hr, hr ~ *) {
    order: 1;
  }
  .office > aside > :last-child {
    margin-bottom: 1.5rem;
  }
  .office > main {
    padding: 1rem;
  }
  .office > aside ul {
    display: flex;
    flex-wrap: wrap;
    column-gap: 0.25rem;
  }
  .bar > h1 {
    flex-basis: 100%;
  }
  .bar > h2 {
    flex-basis: auto;
  }
  .bar > :is(input, select) {
    flex: 1 1 12rem;
    min-width: 0;
  }
  /* A row folds into a block with its own headings, so that its buttons stay beside its name. */
  .rows :is(table, tbody) {
    display: block;
    min-width: 0;
  }
  .rows thead {
    display: none;
  }
  .rows tr {
    display: flex;
    flex-wrap: wrap;
    align-items: flex-start;
    gap: 0.4rem 1.25rem;
    padding-block: 0.75rem;
    border-top: 1px solid var(--pico-table-border-color);
  }
  .rows td {
    max-width: 100%;
    padding: 0;
    border: 0;
    background: none;
  }
  .rows tbody th {
    flex: 1;
    border: 0;
  }
  .court label {
    margin: 0;
  }
  .rows td:empty {
    display: none;
  }
  .rows td[data-heading]::before {
    content: attr(data-heading);
    display: block;
    color: var(--pico-muted-color);
    font-size: 0.8rem;
  }
  .rows td:not([data-heading]) {
    align-self: flex-end;
    margin-left: auto;
  }
  .rows td .actions {
    flex-wrap: wrap;
  }
  .tabs {
    flex-wrap: wrap;
  }
  .tabs a {
    flex: 1 1 40%;
    padding-inline: 0.5rem;
    text-align: center;
  }
}
