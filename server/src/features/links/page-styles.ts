import { html } from './markup.js';

/** The app's design tokens, for the pages that people open without the app. */
export const PAGE_STYLES = html`<style>
  :root {
    color-scheme: light dark;
    --background: #f5f4f1;
    --surface: #fff;
    --border: #e4e2dc;
    --text: #151517;
    --muted: #64625d;
    --link: #7d5c12;
    --warning: #85500a;
    --warning-tint: #fdefd8;
    --danger: #b3202a;
    --danger-tint: #fcebea;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #131315;
      --surface: #1f1f22;
      --border: #333337;
      --text: #f4f3f0;
      --muted: #a9a7a1;
      --link: #e6be6a;
      --warning: #f3b960;
      --warning-tint: #38290f;
      --danger: #ff908c;
      --danger-tint: #3c1819;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    background: var(--background);
    color: var(--text);
    font:
      16px/1.45 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    padding: 24px 20px 32px;
    border-radius: 0 0 28px 28px;
    background: #0b0b0c;
    color: #fff;
    text-align: center;
  }
  header.registered {
    background: linear-gradient(#06301f, #0d6b43);
  }
  header.stolen {
    background: linear-gradient(#560b11, #b3202a);
  }
  header.no_record {
    background: linear-gradient(#1f242c, #454e5c);
  }
  header svg {
    display: block;
    margin: 20px auto 12px;
  }
  header.business svg {
    color: #e6be6a;
  }
  .wordmark {
    font-size: 20px;
    font-weight: 700;
  }
  h1 {
    font-size: 26px;
    line-height: 1.25;
  }
  h2 {
    font-size: 16px;
  }
  main {
    display: grid;
    gap: 12px;
    max-width: 480px;
    margin: 0 auto;
    padding: 16px 16px 40px;
  }
  section,
  dl {
    padding: 16px;
    border-radius: 16px;
    background: var(--surface);
  }
  section p {
    white-space: pre-line;
  }
  section.warning {
    background: var(--warning-tint);
  }
  section.warning h2 {
    color: var(--warning);
  }
  section.danger {
    background: var(--danger-tint);
  }
  section.danger h2 {
    color: var(--danger);
  }
  dl {
    padding-block: 4px;
  }
  dl div {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    padding: 12px 0;
  }
  dl div + div {
    border-top: 1px solid var(--border);
  }
  dt {
    flex: none;
    color: var(--muted);
  }
  dd {
    font-weight: 600;
    text-align: right;
  }
  a {
    color: var(--link);
    font-weight: 600;
  }
  main > a {
    padding: 14px;
    text-align: center;
  }
  a.button {
    border-radius: 26px;
    background: #e6be6a;
    color: #0b0b0c;
    text-decoration: none;
  }
</style>`;
