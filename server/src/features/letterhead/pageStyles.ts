import { Html } from '../../http/html';

const css = String.raw;

/** `--accent`, `--ink` and `--tint` are the firm's. */
export const pageStyles = new Html(css`
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    min-height: 100vh;
    padding: clamp(16px, 6vh, 64px) 16px 32px;
    background: linear-gradient(#f6f6f6 45%, var(--tint));
    color: #1f2937;
    font:
      16px/1.5 Inter,
      -apple-system,
      'Segoe UI',
      Roboto,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
  }
  main,
  footer {
    max-width: 480px;
    margin: 0 auto;
  }
  main,
  form {
    display: grid;
    gap: 16px;
  }
  main {
    padding: clamp(20px, 6vw, 32px);
    border-radius: 28px;
    background: #fff;
  }
  header {
    display: flex;
    align-items: center;
    gap: 12px;
    padding-bottom: 16px;
    border-bottom: 3px solid var(--accent);
    color: #11101c;
    font-size: 18px;
    font-weight: 700;
  }
  header img {
    max-width: 130px;
    max-height: 44px;
  }
  .monogram {
    display: grid;
    flex: none;
    place-items: center;
    width: 44px;
    height: 44px;
    border-radius: 14px;
    background: #1e1951;
    color: #fff;
    font-size: 16px;
  }
  footer {
    padding: 16px;
    font-size: 13px;
    text-align: center;
  }
  h1 {
    color: #11101c;
    font-size: 26px;
    line-height: 1.2;
  }
  dl,
  .notice {
    padding: 14px 16px;
    border-radius: 20px;
    background: #f6f6f6;
  }
  dt {
    color: #565f6e;
    font-size: 11px;
    font-weight: 700;
    letter-spacing: 0.5px;
    text-transform: uppercase;
  }
  dd {
    color: #11101c;
    font-weight: 600;
  }
  dd + dt {
    margin-top: 10px;
  }
  code {
    font:
      13px/1.5 ui-monospace,
      monospace;
  }
  small {
    color: #565f6e;
    font-size: 13px;
    font-weight: 400;
  }
  .notice {
    font-weight: 600;
  }
  .green {
    background: #dcfce7;
    color: #166534;
  }
  .amber {
    background: #fef3c7;
    color: #92400e;
  }
  .error {
    color: #b91c1c;
    font-size: 14px;
    font-weight: 600;
  }
  fieldset {
    min-width: 0;
    padding: 0;
    border: 0;
  }
  legend,
  label {
    padding: 0;
    font-weight: 600;
  }
  textarea {
    display: block;
    width: 100%;
    margin-top: 6px;
    padding: 12px 14px;
    border: 1px solid #8d95a7;
    border-radius: 14px;
    font: inherit;
    font-weight: 400;
    resize: vertical;
  }
  button,
  .button {
    padding: 16px;
    border: 0;
    border-radius: 28px;
    background: var(--ink);
    color: #fff;
    font: inherit;
    font-weight: 700;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }
  button:active,
  .button:active {
    opacity: 0.8;
  }
  :focus-visible,
  .stars input:focus-visible + svg {
    outline: 2px solid var(--ink);
    outline-offset: 2px;
  }
  .stars {
    display: flex;
    max-width: 300px;
  }
  .stars > * {
    position: relative;
    flex: 1;
    min-width: 0;
  }
  .stars input {
    position: absolute;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }
  .stars svg {
    display: block;
    padding: 6px;
    border-radius: 14px;
    fill: none;
    stroke: #8d95a7;
    stroke-width: 1.3;
    stroke-linejoin: round;
  }
  .stars .lit,
  .stars :checked + svg {
    fill: var(--accent);
    stroke: var(--ink);
  }
  /* Apart, since a browser that does not know :has drops the whole rule. */
  .stars label:has(~ label :checked) svg {
    fill: var(--accent);
    stroke: var(--ink);
  }
`);
