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
@media (max-width: 50rem) {
  .office {
    display: block;
  }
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
  justify-content: flex-end;
}
td .actions > button,
.chosen button {
  padding: 0.15rem 0.65rem;
  font-size: 0.9rem;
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
.day {
  overflow-x: auto;
}
.day table {
  min-width: 60rem;
  table-layout: fixed;
}
.day th:nth-child(1) {
  width: 14%;
}
.day th:nth-child(2) {
  width: 4.25rem;
}
.day th:nth-child(4) {
  width: 13rem;
}
.day th:nth-child(5) {
  width: 19%;
}
.day thead td {
  width: 11.5rem;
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
dialog form > .actions {
  justify-content: flex-end;
  margin-top: 1rem;
}
summary {
  width: fit-content;
}
.facts th {
  width: 11rem;
}
